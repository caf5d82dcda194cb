import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, useIsWideLayout } from '@/theme';

interface SplitViewProps {
  /** A Screen. It is all that phones show. */
  list: ReactNode;
  /** A Screen or an EmptyState, shown beside the list in the wide layout. */
  detail: ReactNode;
  /** The pane that has a fixed width: the list, or a side panel such as the cart. */
  fixedPane?: 'list' | 'detail';
  /** Keeps `detail` mounted while it is hidden, so that rotating a tablet loses no input. */
  hasUnsavedChanges?: boolean;
}

/** True inside the detail pane, whose Screen has no Back button. */
export const DetailPaneContext = createContext(false);

export function SplitView({
  list,
  detail,
  fixedPane = 'list',
  hasUnsavedChanges = false,
}: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout();

  return (
    <View style={styles.container}>
      <View style={isWide && fixedPane === 'list' ? styles.fixed : styles.flexible}>{list}</View>
      {(isWide || hasUnsavedChanges) && (
        <View
          style={[
            styles.detail,
            fixedPane === 'detail' ? styles.fixed : styles.flexible,
            !isWide && styles.hidden,
          ]}
        >
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fixed: { width: sizes.sidePanel, maxWidth: '46%' },
  flexible: { flex: 1 },
  hidden: { display: 'none' },
  detail: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
