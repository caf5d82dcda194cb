import type { ReactElement } from 'react';

import { ItemDetail } from '@/components/catalog/ItemDetail';
import { MissingItemScreen } from '@/components/catalog/MissingItemScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const item = useRecord('item', route.params.itemId);
  return item ? <ItemDetail item={item} /> : <MissingItemScreen />;
}
