import type { ReactElement } from 'react';

import type { AuditEntry } from '@/api/settings';
import { ListRow, Stack, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';

import { useChangeDescription } from './useChangeDescription';

const SUBJECT_ICONS: Record<AuditEntry['subjectType'], IconName> = {
  business: 'business-outline',
  branch: 'storefront-outline',
  staff: 'id-card-outline',
  item: 'pricetag-outline',
  room: 'bed-outline',
  doctorFee: 'cash-outline',
};

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const format = useFormat();
  const actor = useRecord('staff', entry.actorId);
  const describeChange = useChangeDescription();

  return (
    <ListRow
      icon={SUBJECT_ICONS[entry.subjectType]}
      title={entry.subjectName}
      subtitle={joinDetails([actor?.name, format.dateTime(entry.createdAt)])}
    >
      <Stack gap="xs">
        {entry.changes.map((change) => {
          const { label, before, after } = describeChange(change);
          return (
            <Text key={change.field} variant="label" weight="regular" tone="muted">
              {`${label}: ${before} → `}
              <Text variant="label" weight="bold">
                {after}
              </Text>
            </Text>
          );
        })}
      </Stack>
    </ListRow>
  );
}
