import { MoreScreen } from '@/screens/more/MoreScreen';

import { accountScreens } from './features/account';
import { bookingsScreens } from './features/bookings';
import { cashScreens } from './features/cash';
import { catalogScreens } from './features/catalog';
import { clinicScreens } from './features/clinic';
import { customersScreens } from './features/customers';
import { dashboardScreens } from './features/dashboard';
import { importsScreens } from './features/imports';
import { posScreens } from './features/pos';
import { reportsScreens } from './features/reports';
import { settingsScreens } from './features/settings';
import { staffScreens } from './features/staff';
import { stockScreens } from './features/stock';
import { syncScreens } from './features/sync';
import { transactionsScreens } from './features/transactions';
import type { ScreenDefinition } from './types';

export const appScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...bookingsScreens,
  ...cashScreens,
  ...catalogScreens,
  ...clinicScreens,
  ...customersScreens,
  ...dashboardScreens,
  ...importsScreens,
  ...posScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...staffScreens,
  ...stockScreens,
  ...syncScreens,
  ...transactionsScreens,
  { name: 'More', component: MoreScreen, path: 'more' },
];
