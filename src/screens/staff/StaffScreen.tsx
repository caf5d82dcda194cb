import { compareByName } from '@domain/compare';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvites } from '@/api/staff';
import { InviteCard } from '@/components/staff/InviteCard';
import { InviteSheet } from '@/components/staff/InviteSheet';
import { StaffSection } from '@/components/staff/StaffSection';
import { EmptyState, ErrorBanner, IconButton, Screen, SectionHeader, Stack } from '@/components/ui';
import { useRecords } from '@/sync/hooks';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isInviting, setIsInviting] = useState(false);
  const invitesQuery = useInvites();
  const invites = invitesQuery.data ?? [];
  const members = [...useRecords('staff')].sort(compareByName);

  const startInvite = (): void => setIsInviting(true);
  const openMember = (staffId: string): void => navigation.navigate('StaffMember', { staffId });

  return (
    <Screen
      title={t('navigation.destinations.Staff')}
      width="form"
      gap="lg"
      onRefresh={invitesQuery.refetch}
      actions={
        <IconButton
          icon="person-add-outline"
          variant="primary"
          label={t('staff.invite.title')}
          onPress={startInvite}
        />
      }
    >
      <ErrorBanner error={invitesQuery.error} onRetry={invitesQuery.refetch} />
      {invites.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('staff.sections.invited')} />
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </Stack>
      )}
      <StaffSection
        title={t('staff.sections.active')}
        members={members.filter((member) => member.active)}
        onSelect={openMember}
      />
      <StaffSection
        title={t('staff.sections.deactivated')}
        members={members.filter((member) => !member.active)}
        onSelect={openMember}
      />
      {members.length === 1 && invites.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
          action={{ label: t('staff.empty.action'), icon: 'add', onPress: startInvite }}
        />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
