import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors, radii, spacing } from '@/theme';

import { Divider } from './Divider';
import { RowInsetContext } from './RowInsetContext';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `grouped` draws one card around all rows; `spaced` leaves a gap between the items' own cards. */
  variant?: 'grouped' | 'spaced' | 'plain';
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  variant = 'grouped',
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore,
}: VirtualListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (variant === 'spaced') {
      return <View style={index > 0 && styles.spacedRow}>{renderItem(item, index)}</View>;
    }
    const inset = variant === 'grouped' ? spacing.lg : 0;
    const groupStyle = [
      styles.groupedRow,
      index === 0 && styles.firstRow,
      index === items.length - 1 && styles.lastRow,
    ];
    return (
      <View style={variant === 'grouped' && groupStyle}>
        {index > 0 && <Divider inset={inset} />}
        <RowInsetContext value={inset}>{renderItem(item, index)}</RowInsetContext>
      </View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      initialNumToRender={15}
      windowSize={7}
      // On Android a clipped row loses its focused field when the keyboard shrinks the list.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={onEndReached && (() => onEndReached())}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header && <Stack style={styles.header}>{header}</Stack>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Stack style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {footer}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
  spacedRow: { paddingTop: spacing.md },
  groupedRow: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
