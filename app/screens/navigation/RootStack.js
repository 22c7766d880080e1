import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { may } from '../../../rules/access';
import { useMember } from '../../services/account.service';
import { SCREENS } from './destinations';
import RoleTabs from './RoleTabs';
import whileLoading from './whileLoading';

const Stack = createNativeStackNavigator();

// Android unlocks the orientation on any screen that doesn't name one.
const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait' };

export default function RootStack() {
  const member = useMember();
  const screens = SCREENS.filter(
    ({ needs, signedOutOnly }) => may(member, needs) && !(member && signedOutOnly),
  );
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={whileLoading}
      // A link that was opened while signed out is followed after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {member && <Stack.Screen name="Tabs" component={RoleTabs} />}
      {screens.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          navigationKey={member?.id}
        />
      ))}
    </Stack.Navigator>
  );
}
