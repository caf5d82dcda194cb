export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  gutter: 20,
  touchTarget: 44,
  chip: 36,
  button: 48,
  input: 50,
  tabBar: 58,
  sidebar: 240,
  sidePanel: 400,
  dialog: 520,
  formWidth: 680,
  contentWidth: 1200,
  compactBreakpoint: 360,
  wideBreakpoint: 1024,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(29, 3, 95, 0.05)' },
  raised: { boxShadow: '0 8px 24px rgba(29, 3, 95, 0.18)' },
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
