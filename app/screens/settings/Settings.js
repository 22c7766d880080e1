import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { line } from '../../../locales/formats';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import Scroll from '../../components/Scroll';
import { useCompany, useMay, useMember } from '../../services/account.service';
import CallDispatchRow from './CallDispatchRow';
import HomeScreenTip from './HomeScreenTip';
import Identity from './Identity';
import LanguageRow from './LanguageRow';
import NotificationsRow from './NotificationsRow';
import PasswordRow from './PasswordRow';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';
import SignOutRow from './SignOutRow';

export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const { displayName, role, email } = useMember();
  const company = useCompany();
  const managesCompany = useMay('manageCompany') && Platform.OS === 'web';
  const managesRides = useMay('manageRides');
  const callsDispatch = useMay('drive') && company.dispatchPhone !== '';
  return (
    <Screen>
      <ScreenTitle title={t('settings.title')} />
      <Scroll>
        <Identity
          name={displayName}
          details={[line(t(`common.role.${role}`), company.name), email]}
        />
        <SettingsGroup>
          <NotificationsRow />
          <LanguageRow />
          <PasswordRow />
          {callsDispatch && <CallDispatchRow phone={company.dispatchPhone} />}
        </SettingsGroup>
        {managesRides && (
          <SettingsGroup>
            <SettingsRow
              icon="calendar-remove-outline"
              label={t('planning.timeOff.title')}
              hint={t('planning.timeOff.hint')}
              onPress={() => navigation.navigate('TimeOff')}
            />
            {managesCompany && (
              <SettingsRow
                icon="car-outline"
                label={t('planning.cars.title')}
                hint={t('planning.cars.hint')}
                onPress={() => navigation.navigate('Cars')}
              />
            )}
          </SettingsGroup>
        )}
        {managesCompany && (
          <SettingsGroup>
            <SettingsRow
              icon="domain"
              label={t('settings.company.title')}
              hint={t('settings.company.hint')}
              onPress={() => navigation.navigate('CompanySettings')}
            />
            <SettingsRow
              icon="message-text-outline"
              label={t('messages.title')}
              onPress={() => navigation.navigate('MessageSettings')}
            />
            <SettingsRow
              icon="cash"
              label={t('rates.title')}
              onPress={() => navigation.navigate('Rates')}
            />
          </SettingsGroup>
        )}
        {managesRides && Platform.OS === 'web' && (
          <SettingsGroup>
            {managesCompany && (
              <SettingsRow
                icon="file-upload-outline"
                label={t('files.import.title')}
                hint={t('files.import.hint')}
                onPress={() => navigation.navigate('Import')}
              />
            )}
            <SettingsRow
              icon="file-download-outline"
              label={t('files.export.title')}
              hint={t('files.export.hint')}
              onPress={() => navigation.navigate('Export')}
            />
          </SettingsGroup>
        )}
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
        <HomeScreenTip />
      </Scroll>
    </Screen>
  );
}
