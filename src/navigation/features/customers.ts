import type { ScreenDefinition } from '../types';

export type CustomersParamList = {
  Customers: undefined;
  Pets: undefined;
};

export const customersScreens: ScreenDefinition[] = [];
