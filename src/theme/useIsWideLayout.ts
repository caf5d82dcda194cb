import { useWindowDimensions } from 'react-native';

import { sizes } from './layout';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
