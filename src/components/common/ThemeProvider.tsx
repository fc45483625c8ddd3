import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import type { ThemePreference } from '../../domain/settings';
import { ReducedMotionContext, ThemeContext } from '../../theme/ThemeContext';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';
import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{
  /** Undefined while no settings are loaded, which leaves the native appearance as it is. */
  preference?: ThemePreference;
}>): ReactElement {
  const nativeScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const scheme = preference === 'light' || preference === 'dark' ? preference : nativeScheme;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(
    () => ({ ...theme.paper, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [theme, isMotionReduced],
  );

  // Native views, such as the keyboard and the pickers, follow the native appearance.
  useLayoutEffect(() => {
    if (preference) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          {children}
        </PaperProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
