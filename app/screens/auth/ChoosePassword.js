import { useTranslation } from 'react-i18next';
import { resetInput } from '../../../rules/input/account';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ErrorMessage from '../../components/ErrorMessage';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import { useChoosePassword, useMember } from '../../services/account.service';
import OneTimeLink from './OneTimeLink';

function PasswordForm({ token, email, onFailure }) {
  const { t } = useTranslation();
  const member = useMember();
  const choosePassword = useChoosePassword();
  const form = useForm({
    initialValues: { token, password: '' },
    schema: resetInput,
    onSubmit: (input) => choosePassword(input).catch(onFailure),
  });
  return (
    <>
      {/* Tells the member, and their password manager, which login this is. */}
      <TextField
        readOnly
        label={t('auth.email')}
        icon="email-outline"
        autoComplete="username"
        value={email}
      />
      <PasswordField
        isNew
        label={t('auth.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {member && member.email !== email && (
        <Callout>
          <AppText variant="small">
            {t('auth.choose.replacesSignIn', { name: member.displayName })}
          </AppText>
        </Callout>
      )}
      <ErrorMessage error={form.error} />
      <Button label={t('auth.choose.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

/** Where a link from the operator or from a reset email leads. */
export default function ChoosePassword() {
  const { t } = useTranslation();
  return (
    <OneTimeLink
      url="/auth/link"
      title={t('auth.choose.title')}
      hint={t('auth.choose.hint')}
      expiredHint={t('auth.choose.expiredHint')}
      Form={PasswordForm}
    />
  );
}
