import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { forgotInput } from '../../../rules/input/account';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ErrorMessage from '../../components/ErrorMessage';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import Loading from '../../components/Loading';
import { SERVER_URL } from '../../constants/config';
import { useFeaturesQuery, useMailResetLink } from '../../services/account.service';
import { useChosenServer } from '../../services/server.service';
import Welcome from './Welcome';

const ANY_SERVERS_COMMAND = 'limo-dispatch reset-password --data FOLDER';

function EmailForm({ onSent }) {
  const { t } = useTranslation();
  const mailResetLink = useMailResetLink();
  const form = useForm({
    initialValues: { email: '' },
    schema: forgotInput,
    onSubmit: (input) => mailResetLink(input).then(() => onSent(input.email)),
  });
  return (
    <>
      <TextField
        label={t('auth.email')}
        icon="email-outline"
        kind="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <ErrorMessage error={form.error} />
      <Button label={t('auth.forgot.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export default function ForgotPassword({ navigation }) {
  const { t } = useTranslation();
  // The server's address may have been changed on Sign In since its features were fetched.
  const features = useFeaturesQuery(undefined, { refetchOnMountOrArgChange: true });
  const serverUrl = useChosenServer() ?? SERVER_URL;
  const [email, setEmail] = useState(null);

  const page = (hint, content) => (
    <Welcome title={t(email ? 'auth.forgot.sentTitle' : 'auth.forgot.title')} hint={hint}>
      {content}
      <Button
        kind="text"
        label={t('auth.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </Welcome>
  );

  if (email) return page(t('auth.forgot.sent', { email }));
  if (features.error) {
    const retry = <Button label={t('common.tryAgain')} onPress={() => features.refetch()} />;
    return page(t('common.unreachable'), retry);
  }
  if (!features.data) return page(null, <Loading />);
  if (features.data.mail) return page(t('auth.forgot.hint'), <EmailForm onSent={setEmail} />);
  const { resetCommand, publicUrl } = features.data;
  return page(
    t('auth.forgot.askOperator'),
    <Callout>
      <AppText variant="small" tone="muted">
        {t(resetCommand ? 'auth.forgot.ifOperator' : 'auth.forgot.ifOperatorElsewhere')}
      </AppText>
      <AppText variant="small" selectable>
        {`${resetCommand ?? ANY_SERVERS_COMMAND} --url ${publicUrl ?? serverUrl} --email EMAIL`}
      </AppText>
    </Callout>,
  );
}
