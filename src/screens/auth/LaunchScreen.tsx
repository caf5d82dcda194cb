import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppLogo } from '@/components/auth/AppLogo';
import { Screen, Stack } from '@/components/ui';
import { colors } from '@/theme';

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll={false}>
      <Stack flex align="center" justify="center" gap="xxl">
        <AppLogo size={72} />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      </Stack>
    </Screen>
  );
}
