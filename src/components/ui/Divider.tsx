import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.divider }} />;
}
