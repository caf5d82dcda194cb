import type { ScreenDefinition } from '../types';

export type SyncParamList = {
  SyncStatus: undefined;
};

export const syncScreens: ScreenDefinition[] = [];
