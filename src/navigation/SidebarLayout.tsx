import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@/theme';

import type { DestinationName } from './destinations';
import { useRoutePlan } from './RoutePlanContext';
import { Sidebar } from './Sidebar';

interface SidebarLayoutProps {
  stackState: NavigationState;
  onSelect: (name: DestinationName) => void;
  children: ReactNode;
}

/** Wraps the root stack, so the sidebar stays visible beside pushed screens. */
export function SidebarLayout({
  stackState,
  onSelect,
  children,
}: SidebarLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  const { destinations, tabScreens } = useRoutePlan();

  const activeName = stackState.routes
    .map((route) =>
      route.name === 'Tabs'
        ? (getFocusedRouteNameFromRoute(route) ?? tabScreens[0]?.name)
        : route.name,
    )
    .filter((routeName) => destinations.some(({ name }) => name === routeName))
    .pop();

  return (
    <View style={styles.container}>
      {isWide && <Sidebar activeName={activeName} onSelect={onSelect} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
