import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useIsWide from '../../components/useIsWide';
import { useReopenDraft } from '../ride/form/drafts';
import { withSteps } from './steps';
import TabBar, { useTabs } from './TabBar';

const Tabs = createBottomTabNavigator();

export default function RoleTabs() {
  const tabs = useTabs();
  const isWide = useIsWide();
  useReopenDraft();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withSteps}
      tabBar={({ state: { routes, index }, navigation }) => (
        <TabBar
          isRail={isWide}
          active={routes[index].name}
          onOpen={(tab) => navigation.navigate(tab, routes.find(({ name }) => name === tab).params)}
        />
      )}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, component, getComponent }) => (
        <Tabs.Screen key={name} name={name} component={component} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
