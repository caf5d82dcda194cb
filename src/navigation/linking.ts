import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';

import type { RoutePlan } from './routePlan';
import type { ScreenDefinition } from './types';

/** The root stack. Its other routes vary by role, so only the nested navigator is typed. */
export type StackParamList = { Tabs: NavigatorScreenParams<ParamListBase> };

function createPathConfig(screens: ScreenDefinition[]): PathConfigMap<ParamListBase> {
  return Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));
}

type LinkState = ReturnType<typeof getStateFromPath>;

/** Returns the permitted destination that the pushed route `routeName` belongs to. */
function findSection(plan: RoutePlan, routeName: string): ScreenDefinition | undefined {
  const screen = plan.stackScreens.find(({ name }) => name === routeName);
  const [firstSegment] = screen?.path.split('/') ?? [];
  return [...plan.tabScreens, ...plan.stackScreens].find(
    (candidate) =>
      candidate !== screen &&
      (screen?.section ? candidate.name === screen.section : candidate.path === firstSegment),
  );
}

/** Puts a linked screen's section below it, for Back and for the sidebar's selection. */
function insertSection(plan: RoutePlan, state: LinkState): LinkState {
  const linkedRoute = state?.routes.at(-1);
  const section = linkedRoute && findSection(plan, linkedRoute.name);
  if (!section) return state;

  const sectionRoute = { name: section.name };
  const lowerRoutes = plan.tabScreens.includes(section)
    ? [{ name: 'Tabs', state: { routes: [sectionRoute] } }]
    : [{ name: 'Tabs' }, sectionRoute];
  return { index: lowerRoutes.length, routes: [...lowerRoutes, linkedRoute] };
}

/** Only permitted screens have a path, so a link to any other one opens the first tab. */
export function createLinking(plan: RoutePlan): LinkingOptions<StackParamList> {
  return {
    prefixes: ['pawtally://'],
    getStateFromPath: (path, options) => insertSection(plan, getStateFromPath(path, options)),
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
