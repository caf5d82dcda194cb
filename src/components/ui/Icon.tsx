import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useToneColor, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme colour that overrides `tone`. */
  color?: string;
}

/** Decorative: hidden from screen readers, so the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactElement {
  const toneColor = useToneColor(tone);

  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
