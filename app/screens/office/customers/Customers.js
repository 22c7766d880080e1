import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/Screen';
import ScreenTitle from '../../../components/ScreenTitle';
import useTypingPause from '../../../components/useTypingPause';
import { useCustomersInfiniteQuery } from '../../../services/customers.service';
import { useFormats } from '../../../services/language';
import Inset from '../Inset';
import PagedList from '../PagedList';
import useWhileShown from '../useWhileShown';
import CustomerDialog from './CustomerDialog';

function CustomerRow({ item: { id, name, phone, email } }) {
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Customer', { id })}>
      <AppText bold>{name}</AppText>
      <AppText variant="small" tone="muted">
        {line(formats.phone(phone), email)}
      </AppText>
    </Card>
  );
}

export default function Customers({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [q, setQ] = useState('');
  useTypingPause(typed.trim(), setQ);
  const query = useCustomersInfiniteQuery(q, useWhileShown());
  const nobody = (
    <EmptyState
      icon="account-search-outline"
      title={t(q ? 'customers.noMatch' : 'customers.empty')}
      hint={!q && t('customers.emptyHint')}
    />
  );

  return (
    <Screen>
      <ScreenTitle title={t('customers.title')}>
        <Button icon="plus" label={t('customers.add')} onPress={() => setIsAdding(true)} />
      </ScreenTitle>
      <Inset>
        <TextField label={t('customers.search')} icon="magnify" value={typed} onChange={setTyped} />
      </Inset>
      <PagedList query={query} Item={CustomerRow} empty={nobody} />
      {isAdding && (
        <CustomerDialog
          onSaved={({ id }) => navigation.navigate('Customer', { id })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
