import { useTranslation } from 'react-i18next';
import { BLANK_CUSTOMER, customerChangeInput } from '../../../../rules/input/customer';
import CheckField from '../../../components/form/CheckField';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useRecordForm, { typedValues } from '../../../components/form/useRecordForm';
import {
  useAddCustomerMutation,
  useChangeCustomerMutation,
} from '../../../services/customers.service';

/** Edits `customer`, or without one adds a customer. */
export default function CustomerDialog({ customer, onSaved, onClose }) {
  const { t } = useTranslation();
  const [add] = useAddCustomerMutation();
  const [change] = useChangeCustomerMutation();
  const form = useRecordForm(customer, {
    blank: BLANK_CUSTOMER,
    urlOf: (id) => `/customers/${id}`,
    valuesOf: (profile) => typedValues(profile, Object.keys(customerChangeInput.entries)),
    labelOf: (name) => t(`customers.${name}`),
    schema: customerChangeInput,
    onSubmit: (details, { id, stored, changes }) =>
      (stored ? change({ ...changes, id: stored.id }) : add({ ...details, id }))
        .unwrap()
        .then(onSaved)
        .then(onClose),
  });
  const { field } = form;
  const text = (name) => ({ ...field(name), onSubmitEditing: form.submit });
  return (
    <FormDialog
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus label={t('customers.name')} kind="name" {...text('name')} />
      <TextField label={t('customers.phone')} kind="phone" {...text('phone')} />
      <TextField
        label={t('customers.email')}
        kind="email"
        hint={customer && t('customers.editHint')}
        {...text('email')}
      />
      <TextField label={t('customers.notes')} multiline {...field('notes')} />
      <CheckField label={t('customers.optedOut')} {...field('optedOut')} />
    </FormDialog>
  );
}
