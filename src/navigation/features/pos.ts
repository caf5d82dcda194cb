import { CartScreen } from '@/screens/pos/CartScreen';
import { ReadyToBillScreen } from '@/screens/pos/ReadyToBillScreen';
import { ReceiptScreen } from '@/screens/pos/ReceiptScreen';
import { SellScreen } from '@/screens/pos/SellScreen';

import type { ScreenDefinition } from '../types';

export type PosParamList = {
  Sell: undefined;
  Cart: undefined;
  ReadyToBill: undefined;
  Receipt: { saleId: string };
};

export const posScreens: ScreenDefinition[] = [
  { name: 'Sell', component: SellScreen, path: 'sell', permission: 'sell' },
  { name: 'Cart', component: CartScreen, path: 'sell/cart', permission: 'sell' },
  { name: 'ReadyToBill', component: ReadyToBillScreen, path: 'sell/bills', permission: 'sell' },
  { name: 'Receipt', component: ReceiptScreen, path: 'sell/receipt/:saleId', permission: 'sell' },
];
