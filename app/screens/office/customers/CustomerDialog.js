import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_CUSTOMER, customerChangeInput } from '../../../../rules/input/customer';
import changedValues from '../../../components/form/changedValues';
import CheckField from '../../../components/form/CheckField';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import {
  useAddCustomerMutation,
  useChangeCustomerMutation,
} from '../../../services/customers.service';
import { newId } from '../../../device/ids';

/** Edits `customer`, or without one adds a customer. */
export default function CustomerDialog({ customer, onSaved, onClose }) {
  const { t } = useTranslation();
  const [add] = useAddCustomerMutation();
  const [change] = useChangeCustomerMutation();
  const [before] = useState(() => customer ?? { ...BLANK_CUSTOMER, id: newId() });
  const form = useForm({
    initialValues: before,
    schema: customerChangeInput,
    onSubmit: (details) =>
      (customer ? change : add)({ ...changedValues(before, details), id: before.id })
        .unwrap()
        .then(onSaved)
        .then(onClose),
  });
  const { field } = form;
  return (
    <FormDialog
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus label={t('customers.name')} kind="name" {...field('name')} />
      <TextField label={t('customers.phone')} kind="phone" {...field('phone')} />
      <TextField label={t('customers.email')} kind="email" {...field('email')} />
      <TextField label={t('customers.notes')} multiline {...field('notes')} />
      <CheckField label={t('customers.optedOut')} {...field('optedOut')} />
    </FormDialog>
  );
}
