import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ratesInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import { changedValues } from '../../../../rules/merge';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import FormDialog from '../../../components/form/FormDialog';
import useRecordForm from '../../../components/form/useRecordForm';
import useAttempt from '../../../components/useAttempt';
import { useSaveRatesMutation } from '../../../services/booking.service';
import { useLatest } from '../../../services/latest';
import SettingsRow from '../../settings/SettingsRow';

const LABELS = {
  bookingOpen: 'rates.takeBookings',
  name: 'rates.routeName',
  vehicleType: 'form.vehicleType',
  isListed: 'saving.isListed',
};

const withValues = (rates, values) => ({ ...rates, ...values });

function RatesDialog({
  title,
  rates,
  valuesOf,
  ratesWith = withValues,
  ratesWithout,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const latest = useLatest();
  const [saveRates] = useSaveRatesMutation();
  const save = (changes) => saveRates(changes).unwrap().then(onClose);
  const form = useRecordForm(rates, {
    urlOf: () => '/rates',
    valuesOf,
    labelOf: (name) => t(LABELS[name] ?? `rates.${name}`, { currency: form.stored.currency }),
    read: (values, stored) => check(ratesInput, ratesWith(stored, values)),
    onSubmit: (changed, { stored }) => save(changedValues(stored, changed)),
  });
  const removal = useAttempt(async () => save(ratesWithout(await latest('/rates'))));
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
 * A row that opens a form for part of the `rates`. `children(form)` draws the fields, which hold
 * `valuesOf(rates)`, and `ratesWith(rates, values)` puts them back. With `ratesWithout(rates)`, which
 * gives the change to make, it can be removed.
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
