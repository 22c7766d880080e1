import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Choices from '../../../components/Choices';
import EmptyState from '../../../components/EmptyState';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/Screen';
import ScreenTitle from '../../../components/ScreenTitle';
import useTypingPause from '../../../components/useTypingPause';
import Inset from '../Inset';
import InvoiceList from './InvoiceList';

const NOTHING = { unpaid: 'invoices.noneUnpaid', all: 'invoices.empty' };

export default function Invoices() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState('unpaid');
  const [q, setQ] = useState('');
  useTypingPause(typed.trim(), setQ);
  const lists = [
    { value: 'unpaid', label: t('invoices.state.unpaid') },
    { value: 'all', label: t('invoices.all') },
  ];
  return (
    <Screen>
      <ScreenTitle title={t('invoices.title')}>
        <Choices label={t('customers.show')} options={lists} value={shown} onChange={setShown} />
      </ScreenTitle>
      <Inset>
        <TextField label={t('invoices.search')} icon="magnify" value={typed} onChange={setTyped} />
      </Inset>
      <InvoiceList
        filters={{ q, unpaid: shown === 'unpaid' || undefined }}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t(q ? 'customers.noMatch' : NOTHING[shown])}
            hint={!q && t('invoices.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
