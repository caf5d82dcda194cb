import type { ScreenDefinition } from '../types';

export type StockParamList = {
  Stock: undefined;
};

export const stockScreens: ScreenDefinition[] = [];
