import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';

export const fontAssets = { Cairo_400Regular, Cairo_600SemiBold, Cairo_700Bold };

export const fonts = {
  regular: 'Cairo_400Regular',
  medium: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
} as const;

export type FontWeight = keyof typeof fonts;

// Every style sets lineHeight: Cairo's default line box is 1.87 em.
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38 },
  page: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  card: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;
