import { BranchPickerScreen } from '@/screens/auth/BranchPickerScreen';
import { RejectedWritesScreen } from '@/screens/sync/RejectedWritesScreen';
import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';

import type { ScreenDefinition } from '../types';

export type SyncParamList = {
  SyncStatus: undefined;
  RejectedWrites: undefined;
  BranchPicker: undefined;
};

export const syncScreens: ScreenDefinition[] = [
  { name: 'SyncStatus', component: SyncStatusScreen, path: 'sync' },
  {
    name: 'RejectedWrites',
    component: RejectedWritesScreen,
    path: 'sync/rejected',
    permission: 'manageBusiness',
  },
  { name: 'BranchPicker', component: BranchPickerScreen, path: 'switch-branch' },
];
