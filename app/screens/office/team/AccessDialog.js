import { useTranslation } from 'react-i18next';
import { may } from '../../../../rules/access';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useTeamCalls } from '../../../services/team.service';
import EndingLinks from './EndingLinks';
import useUnfinishedRides from './rides/useUnfinishedRides';

/** Asks before the `action`, which is enable, disable or remove. */
export default function AccessDialog({ action, member, onClose }) {
  const { t } = useTranslation();
  const { change, remove } = useTeamCalls();
  const count = useUnfinishedRides(member.id).rides.length;
  const active = action === 'enable';
  const message = t(`team.access.${action}.message`);
  return (
    <ConfirmDialog
      title={t(`team.access.${action}.title`, { name: member.displayName })}
      message={count > 0 && !active ? `${message}\n\n${t('team.rides.next', { count })}` : message}
      confirmLabel={t(`team.access.${action}.confirm`)}
      onConfirm={() => (action === 'remove' ? remove(member) : change(member, { active }))}
      onClose={onClose}
    >
      {may(member, 'manageTeam') && <EndingLinks operator={member} />}
    </ConfirmDialog>
  );
}
