import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing, type Spacing } from '@/theme';

import { ScreenHeader } from './ScreenHeader';
import { Stack } from './Stack';
import { useDocumentTitle } from './useDocumentTitle';
import { useHardwareBack } from './useHardwareBack';
import { useRefreshControl } from './useRefreshControl';
import { useScreenPlacement } from './useScreenPlacement';

const MAX_WIDTHS = { form: sizes.formWidth, content: sizes.contentWidth, full: undefined };

interface ScreenProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Overrides the Back button, which pushed screens have by default, and Android's Back. */
  onBack?: () => void;
  /** Stays below the header while the content scrolls: search, filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home indicator: the main action. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a VirtualList does. */
  scroll?: boolean;
  /** False lets the content extend through the gutter. */
  padded?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  background?: 'background' | 'surface';
  gap?: Spacing;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  header,
  onBack,
  toolbar,
  footer,
  scroll = true,
  padded = true,
  width = 'content',
  background = 'background',
  gap = 'md',
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { goBack, hasTabBar } = useScreenPlacement();
  const refreshControl = useRefreshControl(onRefresh);
  useDocumentTitle(title);
  useHardwareBack(onBack);

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const contentStyle = [
    columnStyle,
    { gap: spacing[gap], paddingTop: spacing.xs },
    !padded && styles.unpadded,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors[background] },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Stack gap="sm" style={[columnStyle, styles.top]}>
        {header}
        {!header && title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={onBack ?? goBack}
          />
        )}
        {toolbar}
      </Stack>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            contentStyle,
            styles.scrollContent,
            { paddingBottom: spacing.xxl + contentInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <Stack gap="sm" style={columnStyle}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: sizes.gutter },
  unpadded: { paddingHorizontal: 0 },
  top: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
