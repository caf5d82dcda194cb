import type { ScreenDefinition } from '../types';

export type StaffParamList = {
  Staff: undefined;
};

export const staffScreens: ScreenDefinition[] = [];
