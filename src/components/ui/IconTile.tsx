import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, round }: IconTileProps): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radii.pill : radii.input,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].solid} />
    </View>
  );
}
