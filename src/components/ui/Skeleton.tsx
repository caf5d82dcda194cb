import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { colors, radii } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'sm',
}: SkeletonProps): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.divider }} />
  );
}
