import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useClient } from '../../services/client';
import { selectUnsentCount } from '../../store/queue';
import SettingsRow from './SettingsRow';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useClient();
  const count = useSelector(selectUnsentCount);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="logout"
        tone="danger"
        label={t('settings.signOut')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('settings.signOutQuestion')}
          message={
            count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage')
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
