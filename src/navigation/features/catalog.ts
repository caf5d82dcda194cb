import type { ScreenDefinition } from '../types';

export type CatalogParamList = {
  Catalog: undefined;
};

export const catalogScreens: ScreenDefinition[] = [];
