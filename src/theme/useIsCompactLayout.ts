import { useWindowDimensions } from 'react-native';

import { sizes } from './layout';

/** True on the narrowest phones, and on wider ones when the system's text size is large. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactBreakpoint;
}
