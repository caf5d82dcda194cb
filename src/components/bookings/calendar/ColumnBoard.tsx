import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text, useRefreshControl } from '@/components/ui';
import { radii, serviceCategoryTones, sizes, spacing, tones } from '@/theme';

import type { CalendarResource } from './calendarResources';

const GUTTER_WIDTH = sizes.touchTarget;
const MIN_COLUMN_WIDTH = 92;
// When columns overflow, this share of the next one shows that there is more to the side.
const PARTIAL_COLUMN_FRACTION = 0.25;
// Keeps the last hour clear of the floating Today button.
const BOTTOM_PADDING = 72;

interface ColumnBoardProps {
  resources: readonly CalendarResource[];
  /** The hour or date labels, which stay in place while the columns scroll sideways. */
  gutter: ReactNode;
  initialScrollY: number;
  onRefresh: () => unknown;
  children: ReactNode;
}

function getContentWidth(viewportWidth: number, columnCount: number): number {
  const fittingCount = Math.max(1, Math.floor(viewportWidth / MIN_COLUMN_WIDTH));
  if (columnCount <= fittingCount) return viewportWidth;
  return (viewportWidth / (fittingCount + PARTIAL_COLUMN_FRACTION)) * columnCount;
}

/** Columns under a row of names, scrolling in both directions. `children` span all columns. */
export function ColumnBoard({
  resources,
  gutter,
  initialScrollY,
  onRefresh,
  children,
}: ColumnBoardProps): ReactElement {
  const headerScroller = useRef<ScrollView>(null);
  const bodyScroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const refreshControl = useRefreshControl(onRefresh);
  const [viewportWidth, setViewportWidth] = useState(0);
  const width = getContentWidth(viewportWidth, resources.length);

  function scrollToInitialPosition(): void {
    if (!hasScrolled.current)
      bodyScroller.current?.scrollTo({ y: initialScrollY, animated: false });
    hasScrolled.current = true;
  }

  return (
    <View style={styles.board}>
      <ScrollView
        ref={headerScroller}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        style={styles.header}
        contentContainerStyle={{ width }}
        // A tab that is not in front is laid out with no width.
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width || viewportWidth)}
      >
        {resources.map(({ id, name, type }) => (
          <View key={id} style={styles.name}>
            <Text variant="label" align="center" numberOfLines={1}>
              {name}
            </Text>
            <View
              style={[styles.mark, { backgroundColor: tones[serviceCategoryTones[type]].solid }]}
            />
          </View>
        ))}
      </ScrollView>
      <ScrollView
        ref={bodyScroller}
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={styles.body}
        onContentSizeChange={scrollToInitialPosition}
      >
        <View style={{ width: GUTTER_WIDTH }}>{gutter}</View>
        <ScrollView
          horizontal
          tabIndex={0}
          bounces={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            headerScroller.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
          }
        >
          <View style={{ width }}>{children}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginLeft: -spacing.xs, marginRight: spacing.sm - sizes.gutter },
  header: { flexGrow: 0, flexShrink: 0, marginLeft: GUTTER_WIDTH },
  name: { flex: 1, alignItems: 'stretch', gap: spacing.xs, paddingHorizontal: 2 },
  mark: { height: 2, borderRadius: radii.pill },
  body: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: BOTTOM_PADDING },
});
