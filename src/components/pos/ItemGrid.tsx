import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/types';
import { useRefreshControl } from '@/components/ui';
import { useSyncActions } from '@/sync/hooks';
import { spacing } from '@/theme';

import { ItemTile } from './ItemTile';

const MIN_TILE_WIDTH = 168;
const MIN_COLUMN_COUNT = 2;
const CELL_PADDING = spacing.md / 2;

interface ItemGridProps {
  items: readonly Item[];
  cartQuantities: ReadonlyMap<string, number>;
  header: ReactElement | null;
  empty: ReactElement;
  /** Keep its identity stable, so that a cart change re-renders one tile. */
  onItemPress: (item: Item) => void;
}

export function ItemGrid({
  items,
  cartQuantities,
  header,
  empty,
  onItemPress,
}: ItemGridProps): ReactElement {
  const refreshControl = useRefreshControl(useSyncActions().refresh);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / (MIN_TILE_WIDTH * fontScale)));

  return (
    <View
      style={styles.container}
      // A hidden tab measures zero, which must not reset the list.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FlatList
        // FlatList cannot change numColumns without a remount.
        key={columnCount}
        numColumns={columnCount}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <ItemTile
              item={item}
              cartQty={cartQuantities.get(item.id) ?? 0}
              onPress={onItemPress}
            />
          </View>
        )}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -CELL_PADDING, marginTop: -CELL_PADDING },
  content: { flexGrow: 1, paddingBottom: spacing.md },
  cell: { padding: CELL_PADDING },
});
