import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { signInInput } from '../../../rules/input/account';
import Button from '../../components/Button';
import ErrorMessage from '../../components/ErrorMessage';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import StrandedUpdates from '../../components/StrandedUpdates';
import { useSignIn } from '../../services/account.service';
import { useChosenServer } from '../../services/server.service';
import { selectSession } from '../../store/session';
import HomeScreenTip from '../settings/HomeScreenTip';
import ChooseServer from './ChooseServer';
import LanguageSwitch from './LanguageSwitch';
import Welcome from './Welcome';

export default function SignIn({ navigation }) {
  const { t } = useTranslation();
  const { endedBecause } = useSelector(selectSession);
  const serverUrl = useChosenServer();
  const [isChoosing, setIsChoosing] = useState(serverUrl === '');
  const password = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInInput,
    onSubmit: useSignIn(),
  });
  const signedOutBecause = endedBecause && { message: t(`errors.${endedBecause}`) };

  if (isChoosing)
    return <ChooseServer serverUrl={serverUrl} onChosen={() => setIsChoosing(false)} />;
  return (
    <Welcome title={t('auth.signIn')} hint={t('auth.signInHint')}>
      <StrandedUpdates />
      <HomeScreenTip beforeSignIn />
      <TextField
        label={t('auth.email')}
        icon="email-outline"
        kind="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <ErrorMessage error={form.error ?? signedOutBecause} />
      <Button label={t('auth.signIn')} busy={form.isSubmitting} onPress={form.submit} />
      <Button
        kind="text"
        label={t('auth.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
      {serverUrl ? (
        <Button
          kind="text"
          icon="web"
          label={t('auth.server.change', { host: new URL(serverUrl).host })}
          onPress={() => setIsChoosing(true)}
        />
      ) : null}
      <LanguageSwitch />
    </Welcome>
  );
}
