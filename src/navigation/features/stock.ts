import { CountStockScreen } from '@/screens/stock/CountStockScreen';
import { ItemMovementsScreen } from '@/screens/stock/ItemMovementsScreen';
import { MovementDetailScreen } from '@/screens/stock/MovementDetailScreen';
import { ReceiveStockScreen } from '@/screens/stock/ReceiveStockScreen';
import { RevalueStockScreen } from '@/screens/stock/RevalueStockScreen';
import { StockScreen } from '@/screens/stock/StockScreen';
import { TransferStockScreen } from '@/screens/stock/TransferStockScreen';
import { WriteOffStockScreen } from '@/screens/stock/WriteOffStockScreen';

import type { ScreenDefinition } from '../types';

/** `branchId` defaults to the active branch; `itemId` is the first line. */
export type StockDocumentParams = { branchId?: string; itemId?: string } | undefined;

export type StockParamList = {
  Stock: { filter?: 'low' | 'negative'; branchId?: string } | undefined;
  /** Without `branchId` it shows every branch that the user may see. */
  ItemMovements: { itemId: string; branchId?: string };
  MovementDetail: { movementId: number | string };
  ReceiveStock: StockDocumentParams;
  CountStock: StockDocumentParams;
  TransferStock: StockDocumentParams;
  WriteOffStock: StockDocumentParams;
  RevalueStock: StockDocumentParams;
};

const permission = 'manageStock';

export const stockScreens: ScreenDefinition[] = [
  { name: 'Stock', component: StockScreen, path: 'stock', permission },
  {
    name: 'ItemMovements',
    component: ItemMovementsScreen,
    path: 'stock/items/:itemId',
    permission,
  },
  {
    name: 'MovementDetail',
    component: MovementDetailScreen,
    path: 'stock/movements/:movementId',
    permission,
  },
  { name: 'ReceiveStock', component: ReceiveStockScreen, path: 'stock/receive', permission },
  { name: 'CountStock', component: CountStockScreen, path: 'stock/count', permission },
  { name: 'TransferStock', component: TransferStockScreen, path: 'stock/transfer', permission },
  { name: 'WriteOffStock', component: WriteOffStockScreen, path: 'stock/write-off', permission },
  { name: 'RevalueStock', component: RevalueStockScreen, path: 'stock/revalue', permission },
];
