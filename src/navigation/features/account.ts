import { AccountScreen } from '@/screens/settings/AccountScreen';

import type { ScreenDefinition } from '../types';

export type AccountParamList = {
  Account: undefined;
};

export const accountScreens: ScreenDefinition[] = [
  { name: 'Account', component: AccountScreen, path: 'account' },
];
