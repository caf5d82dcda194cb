import type { ItemType } from '@domain/enums';

import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ItemDetailScreen } from '@/screens/catalog/ItemDetailScreen';
import { ItemFormScreen } from '@/screens/catalog/ItemFormScreen';

import type { ScreenDefinition } from '../types';

export type CatalogParamList = {
  Catalog: { type?: ItemType } | undefined;
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; type?: ItemType } | undefined;
};

const permission = 'manageStock';

export const catalogScreens: ScreenDefinition[] = [
  { name: 'Catalog', component: CatalogScreen, path: 'catalog', permission },
  { name: 'ItemDetail', component: ItemDetailScreen, path: 'catalog/items/:itemId', permission },
  { name: 'ItemForm', component: ItemFormScreen, path: 'catalog/edit', permission },
];
