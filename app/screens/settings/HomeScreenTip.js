import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import Callout from '../../components/Callout';

const IN_PHONE_BROWSER = '(display-mode: browser) and (pointer: coarse)';

export default function HomeScreenTip() {
  const { t } = useTranslation();
  if (Platform.OS !== 'web' || !window.matchMedia(IN_PHONE_BROWSER).matches) return null;
  return (
    <Callout>
      <AppText bold>{t('settings.homeScreen.title')}</AppText>
      <AppText variant="small" tone="muted">
        {t('settings.homeScreen.steps')}
      </AppText>
    </Callout>
  );
}
