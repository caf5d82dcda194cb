import type { ScreenDefinition } from '../types';

export type TransactionsParamList = {
  Transactions: undefined;
};

export const transactionsScreens: ScreenDefinition[] = [];
