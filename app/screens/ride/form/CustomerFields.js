import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SuggestField from '../../../components/form/SuggestField';
import TextField from '../../../components/form/TextField';
import useIsWide from '../../../components/useIsWide';
import { useLazyCustomerSuggestionsQuery } from '../../../services/customers.service';
import { useFormats } from '../../../services/language';
import FiledUnder from './customer/FiledUnder';
import useCustomerPick from './customer/useCustomerPick';

/** Suggests the customers that what is typed could be. */
function KnownCustomerField({ form, name, onPick, ...input }) {
  const formats = useFormats();
  const [search, { data: customers = [], isError, isFetching }] = useLazyCustomerSuggestionsQuery();
  const suggestionOf = (customer) => ({
    label: customer.name,
    hint: line(formats.phone(customer.phone), customer.email),
    icon: 'account-outline',
    customer,
  });
  return (
    <SuggestField
      onSearch={search}
      isSearching={isFetching}
      suggestions={isError ? [] : customers.map(suggestionOf)}
      onPick={({ customer }) => onPick(customer)}
      {...input}
      {...form.field(name)}
    />
  );
}

export default function CustomerFields({ form }) {
  const { t } = useTranslation();
  const hasKeyboard = useIsWide();
  const pick = useCustomerPick(form);
  return (
    <FormSection title={t('common.customer')}>
      <FieldRow least={200}>
        <KnownCustomerField
          form={form}
          onPick={pick}
          name="customerName"
          label={t('form.customerName')}
          icon="account-outline"
          kind="name"
          autoFocus={hasKeyboard && !form.values.customerName}
        />
        <KnownCustomerField
          form={form}
          onPick={pick}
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
      <FiledUnder form={form} onPick={pick} />
    </FormSection>
  );
}
