import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import type { QueuedMutation } from '@/sync/queuedMutation';

import { useMutationDescription } from './useMutationDescription';

export function WaitingMutationRow({ mutation }: { mutation: QueuedMutation }): ReactElement {
  const { title, caption, icon, amount } = useMutationDescription(mutation);
  return <ListRow icon={icon} title={title} subtitle={caption} value={amount} />;
}
