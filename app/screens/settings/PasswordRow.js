import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChangeInput } from '../../../rules/input/account';
import AppText from '../../components/AppText';
import FormDialog from '../../components/form/FormDialog';
import PasswordField from '../../components/form/PasswordField';
import useForm from '../../components/form/useForm';
import { useChangePassword } from '../../services/account.service';
import SettingsRow from './SettingsRow';

function ChangePasswordDialog({ onChanged, onClose }) {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    schema: passwordChangeInput,
    onSubmit: (passwords) => changePassword(passwords).then(onChanged),
  });
  return (
    <FormDialog title={t('settings.password.title')} form={form} onClose={onClose}>
      <AppText tone="muted">{t('settings.password.hint')}</AppText>
      <PasswordField
        autoFocus
        label={t('settings.password.current')}
        {...form.field('currentPassword')}
      />
      <PasswordField
        isNew
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormDialog>
  );
}

export default function PasswordRow() {
  const { t } = useTranslation();
  const [stage, setStage] = useState('closed');
  return (
    <>
      <SettingsRow
        icon="lock-outline"
        label={t('settings.password.title')}
        hint={stage === 'changed' && t('settings.password.changed')}
        onPress={() => setStage('open')}
      />
      {stage === 'open' && (
        <ChangePasswordDialog
          onChanged={() => setStage('changed')}
          onClose={() => setStage('closed')}
        />
      )}
    </>
  );
}
