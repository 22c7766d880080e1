import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { answerNews } from '../../locales/reportText';
import AppText from './AppText';
import ChangedField from './ChangedField';

/** For the driver: the office's answers to their reports, and each field in `changes`, old and new. */
export default function NewsLines({ ride, changes: { status, ...fields } }) {
  const { t } = useTranslation();
  // A cancellation is announced in words of its own.
  const changes = status && ride.status !== 'cancelled' ? { status, ...fields } : fields;
  return (
    <>
      {ride.status === 'cancelled' && <AppText bold>{t('errors.driver.cancelled')}</AppText>}
      {ride.answers.map(({ kind, reportKind, note }, index) => (
        <View key={index}>
          <AppText variant="small" tone="amber" bold>
            {answerNews(kind, reportKind, t)}
          </AppText>
          {note ? <AppText selectable>{note}</AppText> : null}
        </View>
      ))}
      {Object.entries(changes).map(([field, from]) => (
        <AppText key={field} variant="small">
          <AppText variant="small" tone="amber" bold>
            {t('trips.changed')}
          </AppText>
          {' · '}
          <ChangedField field={field} from={from} to={ride[field]} />
        </AppText>
      ))}
    </>
  );
}
