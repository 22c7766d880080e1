import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES } from '../../../locales/index';
import { MESSAGE_CHANNELS, MESSAGE_KINDS } from '../../../rules/messages';
import AppText from '../../components/AppText';
import BackBar from '../../components/BackBar';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import Choices from '../../components/Choices';
import ErrorMessage from '../../components/ErrorMessage';
import Footer from '../../components/Footer';
import CheckField from '../../components/form/CheckField';
import FieldRow from '../../components/form/FieldRow';
import FormSection from '../../components/form/FormSection';
import LeaveGuard from '../../components/form/LeaveGuard';
import useForm from '../../components/form/useForm';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useFeaturesQuery } from '../../services/account.service';
import {
  useMessageSettingsQuery,
  useSaveMessageSettingsMutation,
} from '../../services/messages.service';

function ChannelKinds({ channel, isSetUp, value: kinds, onChange }) {
  const { t } = useTranslation();
  const title = t(`messages.channel.${channel}`);
  const turn = (turned, isOn) =>
    onChange(MESSAGE_KINDS.filter((kind) => (kind === turned ? isOn : kinds.includes(kind))));
  return (
    <View role="group" aria-label={title}>
      <FormSection title={title}>
        {isSetUp ? (
          MESSAGE_KINDS.map((kind) => (
            <CheckField
              key={kind}
              label={t(`messages.kind.${kind}`)}
              hint={t(`messages.hint.${kind}`, { context: channel })}
              value={kinds.includes(kind)}
              onChange={(isOn) => turn(kind, isOn)}
            />
          ))
        ) : (
          <Callout>
            <AppText variant="small">{t(`messages.notSetUp.${channel}`)}</AppText>
          </Callout>
        )}
      </FormSection>
    </View>
  );
}

function SettingsForm({ saved, features }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [save, { isSuccess: isSaved }] = useSaveMessageSettingsMutation();
  const isSetUp = { email: features.mail, text: features.texts };
  const kindsOf = (channel) => (isSetUp[channel] ? saved[channel] : []);
  const form = useForm({
    initialValues: { ...saved, email: kindsOf('email'), text: kindsOf('text') },
    read: (value) => ({ value }),
    onSubmit: (settings) => save(settings).unwrap(),
  });

  // In an effect, so that the guard on leaving has stood down.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <Scroll>
        <AppText tone="muted">{t('messages.intro')}</AppText>
        <FieldRow>
          {MESSAGE_CHANNELS.map((channel) => (
            <ChannelKinds
              key={channel}
              channel={channel}
              isSetUp={isSetUp[channel]}
              {...form.field(channel)}
            />
          ))}
        </FieldRow>
        <FormSection title={t('messages.language')}>
          <Choices
            label={t('messages.language')}
            options={LANGUAGES.map((lng) => ({
              value: lng,
              label: t('settings.languageName', { lng }),
            }))}
            {...form.field('language')}
          />
        </FormSection>
      </Scroll>
      <Footer>
        <ErrorMessage error={form.error} />
        <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Footer>
      <LeaveGuard hasChanges={form.formik.dirty && !isSaved} />
    </>
  );
}

export default function MessageSettings() {
  const { t } = useTranslation();
  const [settings, features] = [useMessageSettingsQuery(), useFeaturesQuery()];
  const awaited = [settings, features].find(({ data }) => !data);
  return (
    <Screen>
      <BackBar title={t('messages.title')} />
      {awaited ? (
        <Loading error={awaited.error} onRetry={awaited.refetch} />
      ) : (
        <SettingsForm saved={settings.data} features={features.data} />
      )}
    </Screen>
  );
}
