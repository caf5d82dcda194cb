import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { typography } from '@/theme';

import { Text, type TextProps } from './Text';

// The width of a bold Cairo digit in em. Separators are narrower, which leaves a margin.
const CHARACTER_WIDTH_EM = 0.56;

/**
 * One line that shrinks to the width of its column, for headline amounts.
 * `adjustsFontSizeToFit` is not used because browsers ignore it.
 */
export function FittedText({
  variant = 'display',
  flex,
  children,
  ...textProps
}: Omit<TextProps, 'children' | 'style'> & { children: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { fontSize } = typography[variant];
  const fittedSize = width / (children.length * CHARACTER_WIDTH_EM * fontScale);

  return (
    <View
      style={flex ? { flex: 1 } : { alignSelf: 'stretch' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Text
        {...textProps}
        variant={variant}
        numberOfLines={1}
        style={width > 0 && { fontSize: Math.min(fontSize, fittedSize) }}
      >
        {children}
      </Text>
    </View>
  );
}
