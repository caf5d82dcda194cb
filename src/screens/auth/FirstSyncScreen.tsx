import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppLogo } from '@/components/auth/AppLogo';
import { EmptyState, Screen, Stack, Text } from '@/components/ui';
import { useErrorMessage, useFormat } from '@/i18n';
import { useSyncActions, useSyncState } from '@/sync/hooks';
import { colors } from '@/theme';

export function FirstSyncScreen({ signOut }: { signOut: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { refresh } = useSyncActions();
  const error = useSyncState((state) => state.pullError);
  const count = useSyncState((state) => state.pulledRecordCount);

  if (error) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('account.firstSync.failed')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: refresh }}
          secondaryAction={{ label: t('navigation.signOut'), onPress: signOut }}
        />
      </Screen>
    );
  }
  return (
    <Screen width="form">
      <Stack flex align="center" justify="center" gap="xxl">
        <AppLogo size={72} />
        <Stack gap="xs">
          <Text role="heading" variant="section" align="center">
            {t('account.firstSync.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('account.firstSync.message')}
          </Text>
        </Stack>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        <Text variant="label" tone="muted">
          {count > 0 ? t('account.firstSync.progress', { amount: format.quantity(count) }) : ' '}
        </Text>
      </Stack>
    </Screen>
  );
}
