import type { ScreenDefinition } from '../types';

export type CashParamList = {
  Cash: undefined;
};

export const cashScreens: ScreenDefinition[] = [];
