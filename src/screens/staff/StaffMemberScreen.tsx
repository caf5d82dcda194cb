import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffEditor } from '@/components/staff/StaffEditor';
import { EmptyState, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>): ReactElement {
  const { t } = useTranslation();
  const member = useRecord('staff', route.params.staffId);
  if (member) return <StaffEditor key={member.id} member={member} />;

  return (
    <Screen title={t('staff.memberTitle')}>
      <EmptyState icon="person-outline" title={t('errors.not_found')} />
    </Screen>
  );
}
