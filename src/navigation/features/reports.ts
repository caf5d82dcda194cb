import type { ScreenDefinition } from '../types';

export type ReportsParamList = {
  Reports: undefined;
};

export const reportsScreens: ScreenDefinition[] = [];
