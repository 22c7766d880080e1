import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { errorText } from '../../../services/language';
import { useHistoryInfiniteQuery } from '../../../services/rides.service';
import HistoryEntry from './HistoryEntry';

const saysSomething = ({ kind, changes }) => kind !== 'edited' || Object.keys(changes).length > 0;

export default function History({ ride: { id, seq } }) {
  const { t } = useTranslation();
  const { data, error, hasNextPage, fetchNextPage } = useHistoryInfiniteQuery({ id, seq });
  const entries = data?.pages.flatMap(({ items }) => items.filter(saysSomething).reverse());
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="label" tone="muted">
        {t('detail.history.title')}
      </AppText>
      {entries && (
        <View role="list" aria-label={t('detail.history.title')}>
          {entries.map((entry) => (
            <HistoryEntry key={entry.seq} entry={entry} />
          ))}
        </View>
      )}
      {(error || !entries) && (
        <AppText variant="small" tone="muted">
          {error ? errorText(error) : t('common.loading')}
        </AppText>
      )}
      {hasNextPage && (
        <Button kind="text" label={t('detail.history.earlier')} onPress={() => fetchNextPage()} />
      )}
    </View>
  );
}
