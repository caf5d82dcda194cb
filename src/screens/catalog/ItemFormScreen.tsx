import { ITEM_TYPES } from '@domain/enums';
import type { ReactElement } from 'react';

import { ItemEditor } from '@/components/catalog/form/ItemEditor';
import { MissingItemScreen } from '@/components/catalog/MissingItemScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function ItemFormScreen({ route: { params } }: ScreenProps<'ItemForm'>): ReactElement {
  const item = useRecord('item', params?.itemId);
  if (params?.itemId && !item) return <MissingItemScreen />;

  const type = item?.type ?? ITEM_TYPES.find((name) => name === params?.type) ?? 'product';
  return <ItemEditor key={item?.id ?? type} type={type} item={item} />;
}
