import { DefaultTheme as DefaultNavigationTheme, type Theme } from '@react-navigation/native';
// This is MD3LightTheme. Under that name, Paper's Babel plugin would bundle the whole library.
import { configureFonts, DefaultTheme as DefaultPaperTheme } from 'react-native-paper';

import { colors, palettes } from './colors';
import { fontFamilies, typography } from './typography';

const { light, dark } = palettes;

export const paperTheme = {
  ...DefaultPaperTheme,
  fonts: {
    ...configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    labelLarge: typography.label,
    ...typography,
  },
  colors: {
    ...DefaultPaperTheme.colors,
    primary: colors.primary,
    background: light.background,
    surface: light.card,
    onSurface: light.text,
    onSurfaceVariant: light.secondary,
    surfaceVariant: light.track,
    outline: light.fieldBorder,
    outlineVariant: light.border,
    error: light.danger,
    inverseSurface: colors.ink,
    inverseOnSurface: dark.text,
    inversePrimary: dark.accent,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DefaultNavigationTheme,
  colors: {
    primary: dark.accent,
    background: light.background,
    card: dark.background,
    text: dark.text,
    border: dark.background,
    notification: colors.primary,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
  },
};
