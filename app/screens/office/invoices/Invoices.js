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
import UnbilledCustomers from './UnbilledCustomers';

const LISTS = {
  unbilled: {
    List: UnbilledCustomers,
    label: 'invoices.toBill.title',
    nothing: 'invoices.toBill.none',
    hint: 'invoices.toBill.noneHint',
  },
  unpaid: {
    label: 'invoices.state.unpaid',
    nothing: 'invoices.noneUnpaid',
    only: { unpaid: true },
  },
  overdue: {
    label: 'invoices.state.overdue',
    nothing: 'invoices.noneOverdue',
    only: { overdue: true },
  },
  all: { label: 'invoices.all', nothing: 'invoices.empty' },
};

export default function Invoices() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState('unpaid');
  const [q, setQ] = useState('');
  useTypingPause(typed.trim(), setQ);
  const lists = Object.entries(LISTS).map(([value, { label }]) => ({ value, label: t(label) }));
  const { List = InvoiceList, only, nothing, hint = 'invoices.emptyHint' } = LISTS[shown];
  return (
    <Screen>
      <ScreenTitle title={t('common.invoices')} />
      <Inset>
        <Choices label={t('customers.show')} options={lists} value={shown} onChange={setShown} />
        <TextField label={t('invoices.search')} icon="magnify" value={typed} onChange={setTyped} />
      </Inset>
      <List
        filters={{ q, ...only }}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t(q ? 'customers.noMatch' : nothing)}
            hint={!q && t(hint)}
          />
        }
      />
    </Screen>
  );
}
