import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES } from '../../../locales/index';
import { MESSAGE_CHANNELS, MESSAGE_KINDS } from '../../../rules/messages';
import AppText from '../../components/AppText';
import BackBar from '../../components/BackBar';
import Callout from '../../components/Callout';
import Choices from '../../components/Choices';
import CheckField from '../../components/form/CheckField';
import FieldRow from '../../components/form/FieldRow';
import FormFooter from '../../components/form/FormFooter';
import FormSection from '../../components/form/FormSection';
import useRecordForm from '../../components/form/useRecordForm';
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
  const [save] = useSaveMessageSettingsMutation();
  const isSetUp = { email: features.mail, text: features.texts };
  const languageName = (lng) => t('settings.languageName', { lng });
  const form = useRecordForm(saved, {
    urlOf: () => '/message-settings',
    valuesOf: (settings) => ({
      ...settings,
      email: isSetUp.email ? settings.email : [],
      text: isSetUp.text ? settings.text : [],
    }),
    labelOf: (name) =>
      t(MESSAGE_CHANNELS.includes(name) ? `messages.channel.${name}` : `messages.${name}`),
    textOf(name, value) {
      if (name === 'driverNews') return value ? t('messages.kind.news') : '';
      if (name === 'language') return languageName(value);
      return value.map((kind) => t(`messages.kind.${kind}`)).join(', ');
    },
    read: (value) => ({ value }),
    onSubmit: (_, { changes }) => save(changes).unwrap(),
  });

  return (
    <>
      <Scroll>
        <AppText tone="muted">{t('messages.intro')}</AppText>
        <CheckField
          label={t('messages.driverNews')}
          hint={t('messages.hint.news')}
          {...form.field('driverNews')}
        />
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
            options={LANGUAGES.map((value) => ({ value, label: languageName(value) }))}
            {...form.field('language')}
          />
        </FormSection>
      </Scroll>
      <FormFooter form={form} onSaved={() => navigation.goBack()} />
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
