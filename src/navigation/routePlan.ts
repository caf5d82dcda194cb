import type { Role } from '@domain/enums';
import type { Permission } from '@domain/permissions';

import { DESTINATIONS, ROLE_TABS, type Destination } from './destinations';
import type { ScreenDefinition } from './types';

export interface RoutePlan {
  /** Every destination that the user may open, in menu order. */
  destinations: Destination[];
  tabBarDestinations: Destination[];
  /** The routes of the tab navigator. */
  tabScreens: ScreenDefinition[];
  /** The routes that are pushed above the tab navigator. */
  stackScreens: ScreenDefinition[];
}

interface RoutePlanInput {
  screens: readonly ScreenDefinition[];
  role: Role;
  can: (permission: Permission) => boolean;
  /** Sidebar entries replace each other as tabs do, so all of them join the tab navigator. */
  hasSidebar: boolean;
}

export function createRoutePlan({ screens, role, can, hasSidebar }: RoutePlanInput): RoutePlan {
  const permittedScreens = screens.filter(
    ({ permission }) => !permission || [permission].flat().some((required) => can(required)),
  );
  const destinations = DESTINATIONS.filter(({ name }) =>
    permittedScreens.some((screen) => screen.name === name),
  );
  const tabBarDestinations = destinations.filter(({ name }) => ROLE_TABS[role].includes(name));
  const tabDestinations = hasSidebar
    ? destinations.filter(({ group }) => group !== 'personal')
    : tabBarDestinations;
  const tabScreens = tabDestinations.flatMap(({ name }) =>
    permittedScreens.filter((screen) => screen.name === name),
  );

  return {
    destinations,
    tabBarDestinations,
    tabScreens,
    stackScreens: permittedScreens.filter((screen) => !tabScreens.includes(screen)),
  };
}
