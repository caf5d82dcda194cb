import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface DialogLayerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the app, or the Sheet that renders it. On iOS it is a plain view: when a Modal closes
 * together with the Modal that presented it, the outer one stays behind and blocks every touch.
 */
export function DialogLayer({ label, onRequestClose, children }: DialogLayerProps): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
