import { compareByName } from '@domain/compare';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvites } from '@/api/staff';
import { InviteCard } from '@/components/staff/InviteCard';
import { InviteSheet } from '@/components/staff/InviteSheet';
import { StaffEditor } from '@/components/staff/StaffEditor';
import { StaffSection } from '@/components/staff/StaffSection';
import {
  EmptyState,
  ErrorBanner,
  IconButton,
  Screen,
  SectionHeader,
  SplitView,
  Stack,
  useConfirmDiscard,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord, useRecords } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();
  const isWide = useIsWideLayout();
  const confirmDiscard = useConfirmDiscard();
  const [selectedId, setSelectedId] = useState(staff.id);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const selectedMember = useRecord('staff', selectedId);
  const [isInviting, setIsInviting] = useState(false);
  const invitesQuery = useInvites();
  const invites = invitesQuery.data ?? [];
  const members = [...useRecords('staff')].sort(compareByName);

  const startInvite = (): void => setIsInviting(true);

  async function openMember(staffId: string): Promise<void> {
    if (isWide && staffId === selectedId) return;
    if (hasUnsavedChanges && !(await confirmDiscard())) return;

    setHasUnsavedChanges(false);
    setSelectedId(staffId);
    if (!isWide) navigation.navigate('StaffMember', { staffId });
  }

  const list = (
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
        selectedId={isWide ? selectedId : undefined}
        onSelect={openMember}
      />
      <StaffSection
        title={t('staff.sections.deactivated')}
        members={members.filter((member) => !member.active)}
        selectedId={isWide ? selectedId : undefined}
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
  const detail = selectedMember && (
    <StaffEditor key={selectedId} member={selectedMember} onDirtyChange={setHasUnsavedChanges} />
  );
  return <SplitView list={list} detail={detail} hasUnsavedChanges={hasUnsavedChanges} />;
}
