import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Screen, Stack, Text } from '@/components/ui';
import { spacing, useIsWideLayout } from '@/theme';

import { BrandCard, BrandPanel } from './BrandPanel';

interface AuthLayoutProps {
  title: string;
  message: string;
  showsBrand?: boolean;
  onBack?: () => void;
  /** The main button: above the keyboard on a phone, and below the fields in the wide layout. */
  action?: ReactNode;
  footnote?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that come before the app's own navigation. */
export function AuthLayout({
  title,
  message,
  showsBrand,
  onBack,
  action,
  footnote,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const header = (
    <Row>
      {onBack && <IconButton icon="chevron-back" label={t('common.goBack')} onPress={onBack} />}
    </Row>
  );

  return (
    <View style={styles.layout}>
      {isWide && <BrandPanel />}
      <Screen title={title} header={header} width="form" footer={!isWide && action}>
        <Stack gap="lg" style={isWide && styles.wideContent}>
          {showsBrand && !isWide && <BrandCard />}
          <Stack gap="none" style={styles.heading}>
            <Text role="heading" variant={showsBrand && !isWide ? 'page' : 'display'}>
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </Stack>
          {children}
          {isWide && action}
          {footnote}
        </Stack>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  wideContent: { width: '100%', maxWidth: 420, margin: 'auto' },
  heading: { paddingVertical: spacing.xs },
});
