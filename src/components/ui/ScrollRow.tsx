import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

interface ScrollRowProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A horizontal scroller that extends through the gutter of a Screen or a Sheet. */
export function ScrollRow({ ref, children }: ScrollRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
