import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import Callout from '../../components/Callout';

const IN_PHONE_BROWSER = '(display-mode: browser) and (pointer: coarse)';

// Only Safari has `standalone`. Its tabs share no storage with the home-screen app.
const isSafariTab = () => navigator.standalone === false;

/** `beforeSignIn` shows it only where a sign-in wouldn't carry over to the home screen. */
export default function HomeScreenTip({ beforeSignIn }) {
  const { t } = useTranslation();
  if (Platform.OS !== 'web' || !window.matchMedia(IN_PHONE_BROWSER).matches) return null;
  if (beforeSignIn && !isSafariTab()) return null;
  return (
    <Callout>
      <AppText bold>{t('settings.homeScreen.title')}</AppText>
      <AppText variant="small" tone="muted">
        {t(isSafariTab() ? 'settings.homeScreen.onIphone' : 'settings.homeScreen.steps')}
      </AppText>
    </Callout>
  );
}
