import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const STRIPE_WIDTH = 4;
const STRIPE_PERIOD = 10;

/** Shades hours off. */
export function Hatching({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={STRIPE_PERIOD}
            height={STRIPE_PERIOD}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={STRIPE_WIDTH} height={STRIPE_PERIOD} fill={colors.divider} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
