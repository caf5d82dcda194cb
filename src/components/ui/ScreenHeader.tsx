import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, useIsWideLayout } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isCentered = onBack !== undefined && !isWide;
  const align = isCentered ? 'center' : 'left';

  return (
    <Row gap={isWide ? 'md' : 'sm'} style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.goBack')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isCentered ? 'section' : 'page'}
          align={align}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  titles: { flex: 1 },
  // As wide as the Back button even when empty, which keeps the title centred.
  actions: { minWidth: sizes.touchTarget, maxWidth: '72%' },
});
