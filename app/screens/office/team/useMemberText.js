import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isOffice } from '../../../../rules/access';
import { useNow } from '../../../services/clock.service';
import { useCarsQuery } from '../../../services/planning.service';

/** A member's role and usual car, and how their login stands, in words. */
export default function useMemberText(member) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const { data: cars = [] } = useCarsQuery();
  const role = line(
    t(`common.role.${member.role}`),
    isOffice(member) && member.drives && t('team.alsoDrives'),
    cars.find(({ id }) => id === member.carId)?.name,
  );
  if (!member.active) return { role, standing: t('team.disabled'), tone: 'danger' };
  if (!member.lastSignInAt) return { role, standing: t('team.notSignedIn'), tone: 'amber' };
  const duration = moment(member.lastSignInAt).locale(i18n.language).from(now, true);
  return { role, standing: t('team.signedInAgo', { duration }), tone: 'muted' };
}
