import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetInput } from '../../../rules/input/account';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ErrorMessage from '../../components/ErrorMessage';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import Loading from '../../components/Loading';
import { useChoosePassword, useMember, usePasswordLinkQuery } from '../../services/account.service';
import { errorText } from '../../services/language';
import Welcome from './Welcome';

function PasswordForm({ token, email }) {
  const { t } = useTranslation();
  const member = useMember();
  const form = useForm({
    initialValues: { token, password: '' },
    schema: resetInput,
    onSubmit: useChoosePassword(),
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
export default function ChoosePassword({ route, navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const token = route.params?.token ?? '';
  // Kept here, since spending the link can end a sign-in, which empties the store.
  const [link, setLink] = useState(null);
  const { data, error, refetch } = usePasswordLinkQuery(token, { skip: link !== null });
  if (data && !link) setLink(data);
  const title = t('auth.choose.title');

  if (link) {
    return (
      <Welcome title={title} hint={t('auth.choose.hint')}>
        <PasswordForm token={token} email={link.email} />
      </Welcome>
    );
  }
  if (error?.code === 'invalid') {
    return (
      <Welcome title={t('errors.linkExpired')} hint={t('auth.choose.expiredHint')}>
        <Button
          label={t(member ? 'auth.choose.openApp' : 'auth.signIn')}
          onPress={() => navigation.popTo(member ? 'Tabs' : 'SignIn')}
        />
      </Welcome>
    );
  }
  return (
    <Welcome title={title} hint={error && errorText(error)}>
      {error ? <Button label={t('common.tryAgain')} onPress={() => refetch()} /> : <Loading />}
    </Welcome>
  );
}
