import { BranchesScreen } from '@/screens/settings/BranchesScreen';
import { BusinessSettingsScreen } from '@/screens/settings/BusinessSettingsScreen';
import { CashCategoriesScreen } from '@/screens/settings/CashCategoriesScreen';
import { ChangeLogScreen } from '@/screens/settings/ChangeLogScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { TaxSettingsScreen } from '@/screens/settings/TaxSettingsScreen';

import type { ScreenDefinition } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  BusinessSettings: undefined;
  TaxSettings: undefined;
  Branches: undefined;
  CashCategories: undefined;
  ChangeLog: undefined;
  Subscription: undefined;
};

const permission = 'manageBusiness';

export const settingsScreens: ScreenDefinition[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', permission },
  {
    name: 'BusinessSettings',
    component: BusinessSettingsScreen,
    path: 'settings/business',
    permission,
  },
  { name: 'TaxSettings', component: TaxSettingsScreen, path: 'settings/tax', permission },
  { name: 'Branches', component: BranchesScreen, path: 'settings/branches', permission },
  {
    name: 'CashCategories',
    component: CashCategoriesScreen,
    path: 'settings/cash-categories',
    permission,
  },
  { name: 'ChangeLog', component: ChangeLogScreen, path: 'settings/change-log', permission },
  {
    name: 'Subscription',
    component: SubscriptionScreen,
    path: 'settings/subscription',
    permission,
  },
];
