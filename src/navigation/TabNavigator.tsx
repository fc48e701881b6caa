import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { FEATURES, type TabRoutes } from './features';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_NAMES = ['Map', 'Games', 'MyGames', 'Profile'] as const;
const TAB_COMPONENTS: Record<keyof TabRoutes, ComponentType> = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.tabs),
);

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_COMPONENTS[name]} />
      ))}
    </Tab.Navigator>
  );
}
