import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Grid } from '@/components/ui';

/** In points at the normal text size. */
const SIDE_BY_SIDE_MIN_WIDTH = 360;

/** Two date or time fields, side by side unless that would clip a date. */
export function DateFieldPair({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return <Grid columns={width / fontScale < SIDE_BY_SIDE_MIN_WIDTH ? 1 : 2}>{children}</Grid>;
}
