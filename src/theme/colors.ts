import type { BookingStatus, ServiceCategory } from '@domain/enums';

export const colors = {
  primary: '#6537C0',
  accent: '#A379E2',
  accentLight: '#C5ADEE',
  text: '#1D035F',
  textMuted: '#6A6482',
  textInverse: '#FFFFFF',
  textInverseMuted: '#E7DDFC',
  border: '#E7DDFC',
  borderStrong: '#8F88A8',
  divider: '#F0EAFC',
  tint: '#E7DDFC',
  tintLight: '#F3EEFD',
  background: '#FAF9FC',
  surface: '#FFFFFF',
  sidebar: '#0A0124',
  sidebarText: '#D5CCEC',
  sidebarDivider: '#2A1F4D',
  backdrop: 'rgba(10, 1, 36, 0.5)',
  transparent: 'transparent',
} as const;

/** `solid` fills bars and icons. `text` meets WCAG AA on `tint`, the surface and the background. */
export const tones = {
  brand: { solid: '#6537C0', text: '#6537C0', tint: '#EFE9FA' },
  neutral: { solid: '#8F88A8', text: '#5B5573', tint: '#F0EEF5' },
  success: { solid: '#047857', text: '#047857', tint: '#ECFDF5' },
  warning: { solid: '#D97706', text: '#92400E', tint: '#FFFBEB' },
  error: { solid: '#B42318', text: '#B42318', tint: '#FEF3F2' },
  info: { solid: '#2563EB', text: '#1D4ED8', tint: '#EFF6FF' },
  shop: { solid: '#6537C0', text: '#6537C0', tint: '#EFE9FA' },
  clinic: { solid: '#0E8A84', text: '#0A6C67', tint: '#E4F2F1' },
  grooming: { solid: '#D6408B', text: '#AD2468', tint: '#FBEAF2' },
  hotel: { solid: '#D97706', text: '#92400E', tint: '#FCF0E1' },
  other: { solid: '#8F88A8', text: '#5B5573', tint: '#F0EEF5' },
} as const;

export type Tone = keyof typeof tones;

export const brandGradient = [colors.primary, colors.text] as const;

/** Also covers the booking types. A department is itself a tone. */
export const serviceCategoryTones = {
  groom: 'grooming',
  hotel: 'hotel',
  clinic: 'clinic',
  other: 'other',
} as const satisfies Record<ServiceCategory, Tone>;

export const bookingStatusTones = {
  booked: 'neutral',
  checked_in: 'info',
  in_service: 'brand',
  done: 'success',
  cancelled: 'neutral',
  no_show: 'error',
} as const satisfies Record<BookingStatus, Tone>;

export const bookingStatusColors = {
  booked: colors.accentLight,
  checked_in: tones.info.solid,
  in_service: tones.brand.solid,
  done: tones.success.solid,
  cancelled: tones.neutral.solid,
  no_show: tones.error.solid,
} as const;
