import { createContext, use } from 'react';

import type { RoutePlan } from './routePlan';

export const RoutePlanContext = createContext<RoutePlan | null>(null);

export function useRoutePlan(): RoutePlan {
  const plan = use(RoutePlanContext);
  if (!plan) {
    throw new Error('useRoutePlan requires an AppNavigator ancestor');
  }
  return plan;
}
