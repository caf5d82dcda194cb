import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing, useIsWideLayout, type Spacing } from '@/theme';

interface GridProps {
  columns?: number;
  wideColumns?: number;
  gap?: Spacing;
  children: ReactNode;
}

export function Grid({
  columns = 2,
  wideColumns = columns,
  gap = 'md',
  children,
}: GridProps): ReactElement {
  const columnCount = useIsWideLayout() ? wideColumns : columns;
  const cellPadding = spacing[gap] / 2;
  // Rounded down, so that floating-point error cannot wrap the last column.
  const cellWidthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -cellPadding }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width: `${cellWidthPercent}%`, padding: cellPadding }}>
            {child}
          </View>
        ))}
    </View>
  );
}
