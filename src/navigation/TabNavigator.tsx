import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';

import { useRoutePlan } from './RoutePlanContext';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { tabScreens } = useRoutePlan();

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
