import { HomeScreen } from '@/screens/home/HomeScreen';

import type { ScreenDefinition } from '../types';

export type DashboardParamList = {
  Home: undefined;
};

export const dashboardScreens: ScreenDefinition[] = [
  { name: 'Home', component: HomeScreen, path: '' },
];
