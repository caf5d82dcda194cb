import type { ScreenDefinition } from '../types';

export type PosParamList = {
  Sell: undefined;
};

export const posScreens: ScreenDefinition[] = [];
