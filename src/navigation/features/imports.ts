import type { ScreenDefinition } from '../types';

export type ImportsParamList = {
  Import: undefined;
};

export const importsScreens: ScreenDefinition[] = [];
