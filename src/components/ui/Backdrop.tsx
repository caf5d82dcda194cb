import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

/** Uses the responder props and not a Pressable, so that it never takes keyboard focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
