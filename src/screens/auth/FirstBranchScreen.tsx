import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { BranchList } from '@/components/auth/BranchList';
import { useSignOutWarning } from '@/components/sync/useConfirmedSignOut';
import { Button, EmptyState, Screen } from '@/components/ui';
import type { Workplace } from '@/contexts/SessionContext';
import { useSyncActions } from '@/sync/hooks';

import { LaunchScreen } from './LaunchScreen';

interface FirstBranchScreenProps {
  workplace: Workplace;
  onSelect: (branchId: string) => void;
  signOut: () => Promise<void>;
}

/** Shown while there is no active branch. A user with one branch is not asked. */
export function FirstBranchScreen({
  workplace,
  onSelect,
  signOut,
}: FirstBranchScreenProps): ReactElement {
  const { t } = useTranslation();
  const { refresh } = useSyncActions();
  const confirmSignOut = useSignOutWarning(signOut);
  const { branches, business } = workplace;
  const onlyBranchId = branches.length === 1 ? branches[0]?.id : undefined;

  useEffect(() => {
    if (onlyBranchId) onSelect(onlyBranchId);
  }, [onlyBranchId, onSelect]);

  if (onlyBranchId) return <LaunchScreen />;
  if (branches.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="storefront-outline"
          title={t('account.branches.noneTitle')}
          message={t('account.branches.noneMessage')}
          action={{ label: t('account.checkAgain'), icon: 'refresh', onPress: refresh }}
          secondaryAction={{ label: t('navigation.signOut'), onPress: confirmSignOut }}
        />
      </Screen>
    );
  }
  return (
    <AuthLayout
      showsBrand
      title={t('account.branches.title')}
      message={t('account.branches.message', { business: business.name })}
    >
      <BranchList branches={branches} onSelect={onSelect} />
      <Button variant="ghost" label={t('navigation.signOut')} onPress={confirmSignOut} />
    </AuthLayout>
  );
}
