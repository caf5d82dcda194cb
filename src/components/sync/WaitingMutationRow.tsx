import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { QueuedMutation } from '@/sync/queuedMutation';

import { useMutationDescription } from './useMutationDescription';

export function WaitingMutationRow({ mutation }: { mutation: QueuedMutation }): ReactElement {
  const format = useFormat();
  const { title, icon, amount } = useMutationDescription(mutation.type, mutation.payload);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={format.dateTime(mutation.createdAt)}
      value={amount}
    />
  );
}
