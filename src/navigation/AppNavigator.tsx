import {
  CommonActions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useSession } from '@/contexts/SessionContext';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsWideLayout } from '@/theme';

import { createLinking, type StackParamList } from './linking';
import { navigationTheme } from './navigationTheme';
import { createRoutePlan } from './routePlan';
import { RoutePlanContext } from './RoutePlanContext';
import { appScreens } from './screens';
import { SidebarLayout } from './SidebarLayout';
import { TabNavigator } from './TabNavigator';
import type { ScreenDefinition } from './types';

const Stack = createNativeStackNavigator();

interface AppNavigatorProps {
  screens?: readonly ScreenDefinition[];
}

/** The navigation of a signed-in user: one stack whose first route holds the tabs. */
export function AppNavigator({ screens = appScreens }: AppNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { staff, can } = useSession();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  // Fixed at mount: moving routes between navigators on a rotation would discard their state.
  const [hasSidebar] = useState(useIsWideLayout());

  const plan = useMemo(
    () => createRoutePlan({ screens, role: staff.role, can, hasSidebar }),
    [screens, staff.role, can, hasSidebar],
  );
  const linking = useMemo(() => createLinking(plan), [plan]);

  function openRoute(name: string, params?: object): void {
    const isTab = plan.tabScreens.some((screen) => screen.name === name);
    navigationRef.dispatch(
      isTab
        ? StackActions.popTo('Tabs', { screen: name, params })
        : CommonActions.navigate(name, params, { pop: true }),
    );
  }

  // A pushed screen cannot address a route of the tab navigator, and which routes are tabs depends
  // on the role. Redirecting here lets every screen call navigate(name) for any destination.
  function handleUnhandledAction({ type, payload }: NavigationAction): void {
    const { name, params }: { name?: string; params?: object } = payload ?? {};
    if (name && plan.tabScreens.some((screen) => screen.name === name)) {
      openRoute(name, params);
    } else {
      console.warn(`navigation action ${type} for route ${name} was not handled`);
    }
  }

  return (
    <RoutePlanContext value={plan}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        documentTitle={{
          formatter: (options) => joinDetails([options?.title, t('common.appName')]),
        }}
        onUnhandledAction={handleUnhandledAction}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
          layout={({ state, children }) => (
            <SidebarLayout stackState={state} onSelect={openRoute}>
              {children}
            </SidebarLayout>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {plan.stackScreens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </RoutePlanContext>
  );
}
