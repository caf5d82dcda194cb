import type { SaleStatusFilter } from '@domain/sales/saleInputs';

import { SaleDetailScreen } from '@/screens/transactions/SaleDetailScreen';
import { TransactionsScreen } from '@/screens/transactions/TransactionsScreen';

import type { ScreenDefinition } from '../types';

export type TransactionsParamList = {
  /** With another param and no `branchId`, it lists every branch that the user may see. */
  Transactions:
    | { customerId?: string; shiftId?: string; status?: SaleStatusFilter; branchId?: string }
    | undefined;
  SaleDetail: { saleId: string };
};

const permission = 'sell';

export const transactionsScreens: ScreenDefinition[] = [
  { name: 'Transactions', component: TransactionsScreen, path: 'transactions', permission },
  { name: 'SaleDetail', component: SaleDetailScreen, path: 'transactions/:saleId', permission },
];
