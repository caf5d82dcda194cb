import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, tones, typography } from '@/theme';
import type { FontWeight, TextVariant, Tone } from '@/theme';

export type TextTone = Tone | 'default' | 'muted' | 'inverse';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the free space of a Row and wraps within it. */
  flex?: boolean;
}

const MAX_FONT_SCALE = 1.6;

/** True inside a dark surface, where the default and muted tones turn light. */
export const DarkSurfaceContext = createContext(false);

export function useToneColor(tone: TextTone): string {
  const isOnDarkSurface = use(DarkSurfaceContext);
  switch (tone) {
    case 'default':
      return isOnDarkSurface ? colors.textInverse : colors.text;
    case 'muted':
      return isOnDarkSurface ? colors.textInverseMuted : colors.textMuted;
    case 'inverse':
      return colors.textInverse;
    default:
      return tones[tone].text;
  }
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  flex,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useToneColor(tone);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color, textAlign: align },
        weight && { fontFamily: fonts[weight] },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}
