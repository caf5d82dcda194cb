import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOutWarning } from '@/components/sync/useConfirmedSignOut';
import { EmptyState, Screen } from '@/components/ui';
import { useSyncActions, useSyncStatus } from '@/sync/hooks';

export function DeactivatedScreen({ signOut }: { signOut: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { refresh } = useSyncActions();
  const { waitingCount } = useSyncStatus();
  const confirmSignOut = useSignOutWarning(signOut);

  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('account.deactivated.title')}
        message={
          waitingCount > 0
            ? t('account.deactivated.sending', { count: waitingCount })
            : t('account.deactivated.message')
        }
        action={{ label: t('navigation.signOut'), onPress: confirmSignOut }}
        secondaryAction={{ label: t('account.checkAgain'), onPress: refresh }}
      />
    </Screen>
  );
}
