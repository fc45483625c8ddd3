import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILIES } from './typography';

export interface AppTheme {
  isDark: boolean;
  palette: Palette;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createPaperTheme(palette: Palette, base: MD3Theme): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: undefined, letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.background,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.tones.danger.foreground,
    },
  };
}

function createNavigationTheme(palette: Palette, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.accent,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

function createTheme(palette: Palette, base: MD3Theme): AppTheme {
  return {
    isDark: base.dark,
    palette,
    paper: createPaperTheme(palette, base),
    navigation: createNavigationTheme(palette, base.dark),
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, MD3LightTheme);
export const DARK_THEME = createTheme(DARK_PALETTE, MD3DarkTheme);
