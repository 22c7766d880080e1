import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { useNotifications } from '../../services/push.service';
import SettingsRow from './SettingsRow';

function hintsFor({ isWanted, permission, reachesClosedApp }) {
  if (!isWanted) return ['notices.hint.off'];
  if (!permission) return [];
  if (permission !== 'granted') return ['notices.onlyWhileOpen', `notices.hint.${permission}`];
  if (reachesClosedApp === null) return [];
  return [reachesClosedApp ? 'notices.hint.always' : 'notices.onlyWhileOpen'];
}

export default function NotificationsRow() {
  const { t } = useTranslation();
  const { isOn, turn, ...state } = useNotifications();
  const hints = hintsFor(state).map((key) => t(key, { context: Platform.OS }));
  return (
    <Touch role="switch" aria-checked={isOn} onPress={() => turn(!isOn)}>
      <SettingsRow icon="bell-outline" label={t('notices.title')} hint={hints.join('. ')}>
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={isOn ? 'amber' : 'muted'}
          size={48}
        />
      </SettingsRow>
    </Touch>
  );
}
