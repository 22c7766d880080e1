import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { may } from '../../../rules/access';
import useIsWide from '../../components/useIsWide';
import { useMember } from '../../services/account.service';
import { useReopenDraft } from '../ride/form/drafts';
import { TABS } from './destinations';
import { withSteps } from './steps';
import TabBar from './TabBar';
import whileLoading from './whileLoading';

const Tabs = createBottomTabNavigator();

export default function RoleTabs() {
  const { t } = useTranslation();
  const member = useMember();
  const isWide = useIsWide();
  useReopenDraft();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withSteps}
      screenLayout={whileLoading}
      tabBar={(props) => <TabBar isRail={isWide} {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.filter(({ needs }) => may(member, needs)).map(({ name, component, icon, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon, title: t(title) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
