import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isOffice } from '../../../../rules/access';
import { useFormats } from '../../../services/language';

/** A member's role, and how their login stands, in words. */
export default function useMemberText(member) {
  const { t } = useTranslation();
  const formats = useFormats();
  const role = line(
    t(`common.role.${member.role}`),
    isOffice(member) && member.drives && t('team.alsoDrives'),
  );
  if (!member.active) return { role, standing: t('team.disabled'), tone: 'danger' };
  if (!member.lastSignInAt) return { role, standing: t('team.notSignedIn'), tone: 'amber' };
  const time = formats.dateTime(member.lastSignInAt);
  return { role, standing: t('team.signedInAt', { time }), tone: 'muted' };
}
