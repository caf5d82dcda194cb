import type { ScreenDefinition } from '../types';

export type AccountParamList = {
  Account: undefined;
};

export const accountScreens: ScreenDefinition[] = [];
