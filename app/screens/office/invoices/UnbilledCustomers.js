import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useUnbilledCustomersInfiniteQuery } from '../../../services/invoices.service';
import PagedList from '../PagedList';
import useWhileShown from '../useWhileShown';

const MOST_NUMBERS_SHOWN = 8;

function CustomerRow({ item: { id, name, rides, hasMore, unpriced } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = unpriced.slice(0, MOST_NUMBERS_SHOWN);
  const listed = {
    numbers: shown.map((it) => `#${it}`).join(', '),
    more: unpriced.length - shown.length,
  };
  const numbers = listed.more > 0 ? t('invoices.toBill.andMore', listed) : listed.numbers;
  return (
    <Card onPress={() => navigation.navigate('NewInvoice', { id })}>
      <Row spread>
        <AppText bold>{name}</AppText>
        <AppText>
          {hasMore
            ? t('invoices.toBill.moreRides', { rides })
            : t('invoices.toBill.rides', { count: rides })}
        </AppText>
      </Row>
      {unpriced.length > 0 && (
        <AppText variant="small" tone="amber">
          {t('invoices.toBill.unpriced', { numbers })}
        </AppText>
      )}
    </Card>
  );
}

export default function UnbilledCustomers({ filters, ...list }) {
  const query = useUnbilledCustomersInfiniteQuery(filters, useWhileShown());
  return <PagedList query={query} Item={CustomerRow} {...list} />;
}
