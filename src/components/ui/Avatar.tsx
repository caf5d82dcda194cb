import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Shown instead of the initials. */
  icon?: IconName;
  source?: ImageSource | null;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initialWords =
    words.length > 1 && /^drh?\.?$/i.test(words[0] ?? '') ? words.slice(1) : words;
  return initialWords
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  icon,
  source,
  tone = 'brand',
  size = 40,
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={tones[tone].solid} />
      ) : (
        <Text
          weight="bold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {source && <Image source={source} alt={name} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
