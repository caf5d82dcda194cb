import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 180;

export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}
