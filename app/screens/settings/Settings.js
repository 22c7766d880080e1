import { useTranslation } from 'react-i18next';
import { line } from '../../../locales/formats';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import Scroll from '../../components/Scroll';
import { useCompany, useMay, useMember } from '../../services/account.service';
import officePart from '../officePart';
import CallDispatchRow from './CallDispatchRow';
import HomeScreenTip from './HomeScreenTip';
import Identity from './Identity';
import LanguageRow from './LanguageRow';
import NotificationsRow from './NotificationsRow';
import PasswordRow from './PasswordRow';
import SettingsGroup from './SettingsGroup';
import SignOutRow from './SignOutRow';

const OfficeSettings = officePart('OfficeSettings');

export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const { displayName, role, email } = useMember();
  const company = useCompany();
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
        {managesRides && <OfficeSettings navigation={navigation} />}
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
        <HomeScreenTip />
      </Scroll>
    </Screen>
  );
}
