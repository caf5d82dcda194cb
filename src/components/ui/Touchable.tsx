import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Marks the current entry of a list or a menu for screen readers. */
  current?: boolean;
  style?: StyleProp<ViewStyle>;
}

// Browsers read aria-current and phones read accessibilityState; neither supports the other.
const CURRENT_PROPS = { 'aria-current': true, accessibilityState: { selected: true } };

/** The base of every control: a button with pressed and disabled feedback. */
export function Touchable({ current, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...(current && CURRENT_PROPS)}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        pressableProps.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
