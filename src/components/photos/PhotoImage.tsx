import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { colors, radii } from '@/theme';

import { PhotoLayer, type PhotoLayerProps } from './PhotoLayer';

interface PhotoImageProps extends PhotoLayerProps {
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** A queued or uploaded photo, over a placeholder that shows until it loads. */
export function PhotoImage({ style, ...layerProps }: PhotoImageProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={28} tone="muted" />
      <PhotoLayer key={layerProps.photoUrl} {...layerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.tintLight,
  },
});
