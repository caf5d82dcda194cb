import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing, tones } from '@/theme';

import { Icon } from './Icon';
import type { ToastContent } from './OverlayContext';
import { Row } from './Row';
import { Text } from './Text';

/** Sits at the top, where neither the keyboard nor a footer bar covers it. */
export function ToastView({ message, isError }: ToastContent): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <Row role="alert" style={[styles.toast, isError && styles.error]}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone="inverse" />
        <Text tone="inverse" weight="medium" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...shadows.raised,
  },
  error: { backgroundColor: tones.error.solid },
  message: { flexShrink: 1, maxWidth: sizes.dialog },
});
