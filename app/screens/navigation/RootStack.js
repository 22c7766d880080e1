import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { may } from '../../../rules/access';
import { useStoredApp } from '../../device/releases';
import { useMember } from '../../services/account.service';
import BesideRail from './BesideRail';
import { SCREENS } from './destinations';

const Stack = createNativeStackNavigator();

// Android unlocks the orientation on any screen that doesn't name one.
const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait' };

/**
 * A key that closes every open screen when someone signs in. It stays as it is when a sign-in ends,
 * or a locked-out member's phone would leave their password link as soon as it found that out.
 */
function useSignInKey(memberId) {
  const [last, setLast] = useState({ memberId, count: 0 });
  if (memberId !== last.memberId) setLast({ memberId, count: last.count + (memberId ? 1 : 0) });
  return String(last.count);
}

export default function RootStack() {
  const member = useMember();
  const signInKey = useSignInKey(member?.id);
  useStoredApp(Boolean(member), may(member, 'manageRides'));
  const screens = SCREENS.filter(
    ({ needs, signedOutOnly }) => may(member, needs) && !(member && signedOutOnly),
  );
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      // A link that was opened while signed out is followed after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {member && <Stack.Screen name="Tabs" getComponent={() => require('./RoleTabs').default} />}
      {screens.map(({ name, component, getComponent, options, tab }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getComponent={getComponent}
          options={options}
          layout={tab && (({ children }) => <BesideRail tab={tab}>{children}</BesideRail>)}
          navigationKey={signInKey}
        />
      ))}
    </Stack.Navigator>
  );
}
