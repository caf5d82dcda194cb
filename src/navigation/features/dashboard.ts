import type { ScreenDefinition } from '../types';

export type DashboardParamList = {
  Home: undefined;
};

export const dashboardScreens: ScreenDefinition[] = [];
