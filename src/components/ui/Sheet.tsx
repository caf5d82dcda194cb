import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing, useIsWideLayout } from '@/theme';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';
import { Row } from './Row';
import { RowInsetContext } from './RowInsetContext';
import { SlideIn } from './SlideIn';
import { Stack } from './Stack';
import { DarkSurfaceContext, Text } from './Text';
import { useConfirmDiscard } from './useConfirmDiscard';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False gives the sheet a fixed, tall body for a VirtualList. */
  scroll?: boolean;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet on phones and a dialog in the wide layout. Its content unmounts when hidden.
 * Never close a Sheet together with one that is nested in it: iOS keeps the outer one and freezes.
 */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  hasUnsavedChanges,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  async function closeIfConfirmed(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }
  const dismiss = (): void => void closeIfConfirmed();

  if (!visible) {
    return null;
  }
  // The Modal itself is not animated: iOS cannot present one while another is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <DarkSurfaceContext value={false}>
        <RowInsetContext value={0}>
          <Backdrop onPress={dismiss} />
          <KeyboardAvoidingView
            behavior="padding"
            style={[
              styles.container,
              isWide && styles.centered,
              { paddingTop: insets.top + spacing.xxl },
            ]}
          >
            <SlideIn
              onAccessibilityEscape={dismiss}
              style={[
                styles.panel,
                isWide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
                !scroll && styles.tall,
              ]}
            >
              <Row style={styles.header}>
                <Text flex variant="section" role="heading" aria-level={2} numberOfLines={2}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('common.close')}
                  onPress={dismiss}
                />
              </Row>
              {scroll ? (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.body}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.body, styles.fill]}>{children}</View>
              )}
              {footer ? (
                <Stack gap="sm" style={styles.footer}>
                  {footer}
                </Stack>
              ) : null}
            </SlideIn>
          </KeyboardAvoidingView>
          <OverlayHost />
        </RowInsetContext>
      </DarkSurfaceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: sizes.formWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  dialog: {
    maxWidth: sizes.dialog,
    marginBottom: spacing.xxl,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
  },
  tall: { height: 680 },
  header: { paddingTop: spacing.md, paddingLeft: sizes.gutter, paddingRight: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  footer: { paddingTop: spacing.md, paddingHorizontal: sizes.gutter },
});
