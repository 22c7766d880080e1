import { useTranslation } from 'react-i18next';
import { memberChangeInput } from '../../../../rules/input/member';
import AppText from '../../../components/AppText';
import FormDialog from '../../../components/form/FormDialog';
import PasswordField from '../../../components/form/PasswordField';
import useForm from '../../../components/form/useForm';
import { useTeamCalls } from '../../../services/team.service';

export default function SetPasswordDialog({ member, onClose }) {
  const { t } = useTranslation();
  const { change } = useTeamCalls();
  const form = useForm({
    initialValues: { password: '' },
    schema: memberChangeInput,
    onSubmit: (changes) => change(member, changes).then(onClose),
  });
  return (
    <FormDialog title={t('team.action.password')} form={form} onClose={onClose}>
      <AppText tone="muted">{t('team.passwordHint', { name: member.displayName })}</AppText>
      <PasswordField
        isNew
        autoFocus
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormDialog>
  );
}
