import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { navigationTheme } from '../../constants/theme';
import PushProvider from '../../context/PushProvider';
import { enableListKeys } from '../../device/listKeys';
import { selectSession } from '../../store/session';
import linking from './linking';
import RootStack from './RootStack';

export default function Navigation() {
  const { t } = useTranslation();
  const isRestoring = useSelector((state) => selectSession(state).isRestoring);
  useEffect(() => enableListKeys(), []);
  // A link can only be followed once it is known who, if anyone, is signed in.
  if (isRestoring) return null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <PushProvider>
        <RootStack />
      </PushProvider>
    </NavigationContainer>
  );
}
