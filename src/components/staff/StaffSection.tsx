import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Staff } from '@/api/types';
import { Avatar, Badge, ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { ROLE_TONES } from './roleTones';
import { useAccessSummary } from './useAccessSummary';

interface StaffSectionProps {
  title: string;
  members: Staff[];
  selectedId?: string;
  onSelect: (staffId: string) => void;
}

export function StaffSection({
  title,
  members,
  selectedId,
  onSelect,
}: StaffSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { staff } = useSession();
  const summarizeAccess = useAccessSummary();
  if (members.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={
              <Avatar
                name={member.name}
                tone={member.active ? ROLE_TONES[member.role] : 'neutral'}
              />
            }
            title={member.name}
            subtitle={summarizeAccess(member)}
            trailing={member.id === staff.id ? <Badge label={t('staff.you')} tone="brand" /> : null}
            selected={member.id === selectedId}
            onPress={() => onSelect(member.id)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
