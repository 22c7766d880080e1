import { useTranslation } from 'react-i18next';
import { isUnseen } from '../../../../rules/ride/seen';
import { MINUTE, SECOND } from '../../../../rules/time';
import AlertReach from '../../../components/AlertReach';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { useMemberQuery } from '../../../services/team.service';
import Person from './Person';

// Being in touch isn't a change to a ride, so the feed doesn't carry it.
const KEPT_FRESH = { pollingInterval: 30 * SECOND, refetchOnMountOrArgChange: true };

function useLastContact(driver) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  if (!driver) return null;
  if (!driver.active) return t('detail.contact.disabled');
  if (!driver.lastContactAt) return t('detail.contact.never');
  if (now - Date.parse(driver.lastContactAt) < 1.5 * MINUTE) return t('detail.contact.now');
  return t('detail.contact.at', { time: formats.timeBeside(driver.lastContactAt, now) });
}

function Seen({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const { seenAt, toldBy: name } = ride;
  const [icon, tone] = isUnseen(ride) ? ['eye-off-outline', 'amber'] : ['check-all', 'muted'];
  if (!seenAt && ride.status === 'completed') return null;
  return (
    <AppText variant="small" tone={tone}>
      <Icon name={icon} tone={tone} size={15} />{' '}
      {seenAt
        ? t(name ? 'seen.toldAt' : 'seen.seenAt', { name, time: formats.timeBeside(seenAt, now) })
        : t(isUnseen(ride) ? 'seen.unseen' : 'seen.knows')}
    </AppText>
  );
}

/** For the office: who is driving, whether they have seen the latest change, and if they can be reached. */
export default function DriverContact({ ride }) {
  const { t } = useTranslation();
  const { driverId, driverName, status } = ride;
  const { currentData: driver } = useMemberQuery(driverId, { ...KEPT_FRESH, skip: !driverId });
  const lastContact = useLastContact(driver);

  if (!driverId)
    return <Person label={t('common.driver')} name={t('ride.unassigned')} tone="amber" />;
  return (
    <Person
      label={t('common.driver')}
      name={driverName}
      details={[lastContact]}
      phone={driver?.phone}
    >
      <Seen ride={ride} />
      {status !== 'completed' && <AlertReach memberId={driverId} />}
    </Person>
  );
}
