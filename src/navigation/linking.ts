import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
  PathConfigMap,
} from '@react-navigation/native';

import type { RoutePlan } from './routePlan';
import type { ScreenDefinition } from './types';

/** The root stack. Its other routes vary by role, so only the nested navigator is typed. */
export type StackParamList = { Tabs: NavigatorScreenParams<ParamListBase> };

function createPathConfig(screens: ScreenDefinition[]): PathConfigMap<ParamListBase> {
  return Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));
}

/** Only permitted screens have a path, so a link to any other one opens the first tab. */
export function createLinking(plan: RoutePlan): LinkingOptions<StackParamList> {
  return {
    prefixes: ['pawtally://'],
    config: {
      // `/app` in the production web build.
      path: process.env.EXPO_BASE_URL?.slice(1) || undefined,
      // Puts the tabs below a deep-linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: createPathConfig(plan.tabScreens) },
        ...createPathConfig(plan.stackScreens),
      },
    },
  };
}
