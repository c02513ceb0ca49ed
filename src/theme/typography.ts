import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is its own family: a `fontWeight` would make Android use the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

function createFont(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: 'normal' as const };
}

export const typography = {
  display: createFont(fontFamilies.extraBold, 32, 38, -0.6),
  figure: createFont(fontFamilies.extraBold, 26, 32, -0.3),
  title: createFont(fontFamilies.extraBold, 22, 28, -0.2),
  header: createFont(fontFamilies.bold, 19, 24, -0.1),
  heading: createFont(fontFamilies.bold, 16, 22),
  button: createFont(fontFamilies.bold, 15, 20),
  strong: createFont(fontFamilies.bold, 14.5, 20, -0.1),
  label: createFont(fontFamilies.semiBold, 14, 20),
  input: createFont(fontFamilies.regular, 16, 23),
  body: createFont(fontFamilies.regular, 14.5, 21),
  caption: createFont(fontFamilies.regular, 13, 19),
  small: createFont(fontFamilies.regular, 12, 16),
  chip: createFont(fontFamilies.bold, 12, 16),
  overline: createFont(fontFamilies.bold, 12, 16, 0.6),
};

export type TextVariant = keyof typeof typography;
