import { useTranslation } from 'react-i18next';
import { serverAddressInput } from '../../../rules/input/serverAddress';
import Button from '../../components/Button';
import TextField from '../../components/form/TextField';
import useForm from '../../components/form/useForm';
import { useChooseServer } from '../../services/server.service';
import Welcome from './Welcome';

/** The first step of Sign In, in a build that was made without a server's address. */
export default function ChooseServer({ serverUrl, onChosen }) {
  const { t } = useTranslation();
  const chooseServer = useChooseServer();
  const form = useForm({
    initialValues: { serverUrl },
    schema: serverAddressInput,
    onSubmit: (values) => chooseServer(values.serverUrl).then(onChosen),
  });

  return (
    <Welcome title={t('auth.server.title')} hint={t('auth.server.hint')}>
      <TextField
        label={t('auth.server.address')}
        icon="web"
        kind="url"
        placeholder="dispatch.example.com"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('serverUrl')}
      />
      <Button label={t('auth.server.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </Welcome>
  );
}
