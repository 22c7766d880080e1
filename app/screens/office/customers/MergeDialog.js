import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Dialog from '../../../components/Dialog';
import ErrorMessage from '../../../components/ErrorMessage';
import Option from '../../../components/form/Option';
import TextField from '../../../components/form/TextField';
import Touch from '../../../components/Touch';
import useTypingPause from '../../../components/useTypingPause';
import {
  useCustomerSuggestionsQuery,
  useMergeCustomerMutation,
} from '../../../services/customers.service';
import { useFormats } from '../../../services/language';

/** Finds a duplicate of `customer`, and asks before merging it in. */
export default function MergeDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [merge] = useMergeCustomerMutation();
  const [typed, setTyped] = useState(customer.name);
  const [q, setQ] = useState(typed);
  const [duplicate, setDuplicate] = useState(null);
  useTypingPause(typed.trim(), setQ);
  const { data, error } = useCustomerSuggestionsQuery(q, { refetchOnMountOrArgChange: true });
  const others = data?.filter(({ id }) => id !== customer.id);
  const detailsOf = ({ phone, email }) => line(formats.phone(phone), email);
  const describe = (profile) => line(profile.name, detailsOf(profile));

  if (duplicate) {
    return (
      <ConfirmDialog
        title={t('customers.merge.question')}
        message={t('customers.merge.message', {
          duplicate: describe(duplicate),
          kept: describe(customer),
        })}
        confirmLabel={t('customers.merge.confirm')}
        onConfirm={() => merge({ id: customer.id, duplicateId: duplicate.id }).unwrap()}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('customers.merge.title')}
      onClose={onClose}
      actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('customers.search')}
        icon="magnify"
        value={typed}
        onChange={setTyped}
      />
      {others?.map((other) => (
        <Touch key={other.id} onPress={() => setDuplicate(other)}>
          <Option option={{ label: other.name, hint: detailsOf(other) }} />
        </Touch>
      ))}
      {others?.length === 0 && <AppText tone="muted">{t('customers.merge.none')}</AppText>}
      <ErrorMessage error={error} />
    </Dialog>
  );
}
