import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean | number;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        padding && { padding: spacing[padding] },
        flex ? { flex: Number(flex) } : null,
        style,
      ]}
    />
  );
}
