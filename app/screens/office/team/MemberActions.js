import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDrive } from '../../../../rules/access';
import { useMember } from '../../../services/account.service';
import SettingsGroup from '../../settings/SettingsGroup';
import SettingsRow from '../../settings/SettingsRow';
import AccessDialog from './AccessDialog';
import EditMemberDialog from './EditMemberDialog';
import LinkDialog from './phones/LinkDialog';
import SetPasswordDialog from './SetPasswordDialog';
import TestNoticeDialog from './TestNoticeDialog';

const ACTIONS = {
  edit: { icon: 'pencil-outline', Dialog: EditMemberDialog },
  link: { icon: 'qrcode', Dialog: LinkDialog },
  password: { icon: 'lock-outline', Dialog: SetPasswordDialog },
  test: { icon: 'bell-ring-outline', Dialog: TestNoticeDialog },
  enable: { icon: 'account-check-outline', Dialog: AccessDialog },
  disable: { icon: 'account-cancel-outline', tone: 'danger', Dialog: AccessDialog },
  remove: { icon: 'trash-can-outline', tone: 'danger', Dialog: AccessDialog },
};

function groupsFor(member, operator) {
  const test = canDrive(member) ? ['test'] : [];
  // Operators change their own password in Settings, and can't lock themselves out from here.
  if (member.id === operator.id) return [['edit', ...test]];
  if (!member.active) return [['edit', 'enable'], ['remove']];
  return [
    ['edit', 'link', 'password', ...test],
    ['disable', 'remove'],
  ];
}

export default function MemberActions({ member }) {
  const { t } = useTranslation();
  const operator = useMember();
  const [chosen, setChosen] = useState(null);
  const Dialog = ACTIONS[chosen]?.Dialog;
  return (
    <>
      {groupsFor(member, operator).map((actions, index) => (
        <SettingsGroup key={index}>
          {actions.map((action) => (
            <SettingsRow
              key={action}
              icon={ACTIONS[action].icon}
              tone={ACTIONS[action].tone}
              label={t(`team.action.${action}`)}
              onPress={() => setChosen(action)}
            />
          ))}
        </SettingsGroup>
      ))}
      {Dialog && <Dialog action={chosen} member={member} onClose={() => setChosen(null)} />}
    </>
  );
}
