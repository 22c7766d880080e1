import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SuggestField from '../../../components/form/SuggestField';
import TextField from '../../../components/form/TextField';
import useIsWide from '../../../components/useIsWide';
import { useLazyCustomerSuggestionsQuery } from '../../../services/customers.service';

const suggestionOf = ({ id, name, phone, email }) => ({
  label: name,
  hint: line(phone, email),
  icon: 'account-outline',
  fills: { customerId: id, customerName: name, customerPhone: phone, customerEmail: email },
});

/** Suggests the customers that what is typed could be, and fills in the one that is picked. */
function KnownCustomerField({ form, name, ...input }) {
  const [search, { data: customers = [], isError }] = useLazyCustomerSuggestionsQuery();
  return (
    <SuggestField
      onSearch={search}
      suggestions={isError ? [] : customers.map(suggestionOf)}
      onPick={({ fills }) => form.formik.setValues({ ...form.values, ...fills })}
      {...input}
      {...form.field(name)}
    />
  );
}

export default function CustomerFields({ form }) {
  const { t } = useTranslation();
  const hasKeyboard = useIsWide();
  return (
    <FormSection title={t('common.customer')}>
      <KnownCustomerField
        form={form}
        name="customerName"
        label={t('form.customerName')}
        icon="account-outline"
        kind="name"
        autoFocus={hasKeyboard && !form.values.customerName}
      />
      <FieldRow>
        <KnownCustomerField
          form={form}
          name="customerPhone"
          label={t('form.customerPhone')}
          icon="phone-outline"
          kind="phone"
        />
        <TextField
          label={t('form.customerEmail')}
          icon="email-outline"
          kind="email"
          {...form.field('customerEmail')}
        />
      </FieldRow>
    </FormSection>
  );
}
