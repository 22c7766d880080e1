import { createURL } from 'expo-linking';
import { SCREENS, TABS } from './destinations';

const pathsOf = (destinations) =>
  Object.fromEntries(destinations.map(({ name, path }) => [name, path]));

export default {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    // So that Back from a screen opened by its link leads to the tabs.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
