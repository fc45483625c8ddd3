import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { MOTION_DURATION_MS } from './metrics';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { type AppTheme, LIGHT_THEME } from './themes';

export const ThemeContext = createContext<AppTheme>(LIGHT_THEME);
export const ReducedMotionContext = createContext(false);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

/** Returns the animation duration in milliseconds, which is 0 under "reduce motion". */
export function useMotionDuration(): number {
  return useContext(ReducedMotionContext) ? 0 : MOTION_DURATION_MS;
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles(): Styles {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
