import type { ScreenDefinition } from '../types';

export type ClinicParamList = {
  Clinic: undefined;
};

export const clinicScreens: ScreenDefinition[] = [];
