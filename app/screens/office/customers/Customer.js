import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import Choices from '../../../components/Choices';
import EmptyState from '../../../components/EmptyState';
import Loading from '../../../components/Loading';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { useMay } from '../../../services/account.service';
import { useCustomerQuery } from '../../../services/customers.service';
import { useFormats } from '../../../services/language';
import Identity from '../../settings/Identity';
import InvoiceList from '../invoices/InvoiceList';
import Inset from '../Inset';
import useWhileShown from '../useWhileShown';
import CustomerDialog from './CustomerDialog';
import CustomerRides from './CustomerRides';
import EraseDialog from './EraseDialog';
import MergeDialog from './MergeDialog';

export default function Customer({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const mayErase = useMay('eraseCustomers');
  const formats = useFormats();
  const { data: customer, error, refetch } = useCustomerQuery(params.id, useWhileShown());
  const [shown, setShown] = useState('rides');
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const lists = [
    { value: 'rides', label: t('customers.rides') },
    { value: 'invoices', label: t('common.invoices') },
  ];

  const header = customer && (
    <Inset>
      <Identity
        name={customer.name}
        details={[
          formats.phone(customer.phone),
          customer.email,
          customer.optedOut && t('customers.optedOut'),
        ]}
      />
      {customer.notes ? (
        <Callout>
          <AppText selectable>{customer.notes}</AppText>
        </Callout>
      ) : null}
      <Row spread>
        <Button
          kind="text"
          icon="call-merge"
          label={t('customers.merge.title')}
          onPress={() => setDialog('merge')}
        />
        {mayErase && (
          <Button
            kind="danger"
            label={t('customers.erase.title')}
            onPress={() => setDialog('erase')}
          />
        )}
      </Row>
      <Row spread>
        <Choices label={t('customers.show')} options={lists} value={shown} onChange={setShown} />
        <Button
          icon="plus"
          label={t('invoices.new')}
          onPress={() => navigation.navigate('NewInvoice', params)}
        />
      </Row>
    </Inset>
  );
  const list =
    shown === 'rides' ? (
      <CustomerRides id={params.id} header={header} />
    ) : (
      <InvoiceList
        filters={{ customerId: params.id }}
        header={header}
        empty={<EmptyState icon="receipt-text-outline" title={t('invoices.empty')} />}
      />
    );

  return (
    <Screen>
      <BackBar title={t('common.customer')}>
        {customer && (
          <Button kind="text" label={t('common.edit')} onPress={() => setDialog('edit')} />
        )}
      </BackBar>
      {customer ? list : <Loading error={error} onRetry={refetch} />}
      {dialog === 'edit' && <CustomerDialog customer={customer} onClose={close} />}
      {dialog === 'merge' && <MergeDialog customer={customer} onClose={close} />}
      {dialog === 'erase' && (
        <EraseDialog customer={customer} onErased={() => navigation.goBack()} onClose={close} />
      )}
    </Screen>
  );
}
