import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { colors, fonts, typography } from '@/theme';

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  strong?: boolean;
  /** Shrinks the text by this factor. */
  scale?: number;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  strong,
  scale = 1,
  children,
}: ChartLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={strong ? fonts.medium : fonts.regular}
      fontSize={typography.badge.fontSize * scale}
      fill={strong ? colors.text : colors.textMuted}
    >
      {children}
    </Text>
  );
}
