import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { useRoutePlan } from './RoutePlanContext';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { tabScreens } = useRoutePlan();

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
