import { CashEntryDetailScreen } from '@/screens/cash/CashEntryDetailScreen';
import { CashScreen } from '@/screens/cash/CashScreen';
import { ShiftDetailScreen } from '@/screens/cash/ShiftDetailScreen';

import type { ScreenDefinition } from '../types';

export type CashParamList = {
  Cash: undefined;
  CashEntryDetail: { entryId: string };
  ShiftDetail: { shiftId: string };
};

const permission = 'sell';

export const cashScreens: ScreenDefinition[] = [
  { name: 'Cash', component: CashScreen, path: 'cash', permission },
  {
    name: 'CashEntryDetail',
    component: CashEntryDetailScreen,
    path: 'cash/entries/:entryId',
    permission,
  },
  { name: 'ShiftDetail', component: ShiftDetailScreen, path: 'cash/shifts/:shiftId', permission },
];
