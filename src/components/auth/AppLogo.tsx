import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      alt=""
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
