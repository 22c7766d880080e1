import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { errorText } from '../../../services/language';
import { useHistoryQuery } from '../../../services/rides.service';
import HistoryEntry from './HistoryEntry';

const saysSomething = ({ kind, changes }) => kind !== 'edited' || Object.keys(changes).length > 0;

export default function History({ ride: { id, seq } }) {
  const { t } = useTranslation();
  const { data: entries, error } = useHistoryQuery({ id, seq });
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="label" tone="muted">
        {t('detail.history.title')}
      </AppText>
      {entries ? (
        <View role="list" aria-label={t('detail.history.title')}>
          {entries
            .filter(saysSomething)
            .reverse()
            .map((entry) => (
              <HistoryEntry key={entry.seq} entry={entry} />
            ))}
        </View>
      ) : (
        <AppText variant="small" tone="muted">
          {error ? errorText(error) : t('common.loading')}
        </AppText>
      )}
    </View>
  );
}
