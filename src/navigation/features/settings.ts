import type { ScreenDefinition } from '../types';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens: ScreenDefinition[] = [];
