import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import FormDialog from '../../../components/form/FormDialog';
import useForm from '../../../components/form/useForm';
import useAttempt from '../../../components/useAttempt';
import { useSaveRatesMutation } from '../../../services/booking.service';
import SettingsRow from '../../settings/SettingsRow';

function RatesDialog({ title, values, read, ratesWithout, onClose, children }) {
  const { t } = useTranslation();
  const [saveRates] = useSaveRatesMutation();
  const save = (rates) => saveRates(rates).unwrap().then(onClose);
  const form = useForm({ initialValues: values, read, onSubmit: save });
  const removal = useAttempt(() => save(ratesWithout()));
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      {children(form)}
      {ratesWithout && (
        <Button
          kind="danger"
          label={t('rates.remove')}
          busy={removal.isRunning}
          onPress={removal.run}
        />
      )}
      <ErrorMessage error={removal.error} />
    </FormDialog>
  );
}

/**
 * A row that opens a form for part of the rates. `children(form)` draws the fields, which start at
 * `values`, and `read(values)` gives the whole rates to save. With `ratesWithout()` it can be removed.
 */
export default function RatesRow({ icon, label, hint, value, ...dialog }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        hint={hint}
        value={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RatesDialog title={label} onClose={() => setIsOpen(false)} {...dialog} />}
    </>
  );
}
