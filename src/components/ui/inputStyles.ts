import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fonts, radii, sizes, spacing, tones } from '@/theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Safari zooms the page when a focused input's text is smaller than 16. The box shows focus.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  endButton: { marginRight: -spacing.md },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.tint}` },
  warning: { borderColor: tones.warning.solid },
  error: { borderColor: tones.error.solid },
  disabled: { backgroundColor: tones.neutral.tint },
});

interface InputState {
  isFocused?: boolean;
  warning?: string;
  error?: string;
  disabled?: boolean;
}

export function getInputBoxStyle(state: InputState): StyleProp<ViewStyle> {
  return [
    inputStyles.box,
    state.isFocused && inputStyles.focused,
    Boolean(state.warning) && inputStyles.warning,
    Boolean(state.error) && inputStyles.error,
    state.disabled && inputStyles.disabled,
  ];
}
