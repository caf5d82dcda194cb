import type { ReactElement } from 'react';

import { MovementDetailView } from '@/components/stock/MovementDetailView';
import type { ScreenProps } from '@/navigation/types';

export function MovementDetailScreen({ route }: ScreenProps<'MovementDetail'>): ReactElement {
  return <MovementDetailView linksToHistory movementId={Number(route.params.movementId)} />;
}
