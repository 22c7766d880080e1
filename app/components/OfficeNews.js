import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Callout from './Callout';
import ChangedField from './ChangedField';

/** For the driver: the office's answer to their report, and each field in `changes`, old and new. */
export default function OfficeNews({ ride, changes = ride.unseenChanges }) {
  const { t } = useTranslation();
  const changed = Object.entries(changes);
  if (changed.length === 0 && !ride.answer) return null;
  return (
    <Callout>
      {ride.answer && (
        <AppText variant="small" tone="amber" bold>
          {t(`ride.answered.${ride.answer.kind}`)}
        </AppText>
      )}
      {changed.map(([field, from]) => (
        <AppText key={field} variant="small">
          <AppText variant="small" tone="amber" bold>
            {t('trips.changed')}
          </AppText>
          {' · '}
          <ChangedField field={field} from={from} to={ride[field]} />
        </AppText>
      ))}
    </Callout>
  );
}
