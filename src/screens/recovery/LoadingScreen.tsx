import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { usePalette } from '../../theme/ThemeContext';

const SLOW_LOAD_THRESHOLD_MS = 1500;

/** Draws nothing during a normal load, so the native launch background stays without a flash. */
export function LoadingScreen(): ReactElement | null {
  const palette = usePalette();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) {
    return null;
  }
  return (
    <Screen>
      <EmptyState
        icon="notebook-outline"
        tone="accent"
        title="Opening your diary"
        message="This is taking a little longer than usual."
      >
        <ActivityIndicator aria-label="Loading" color={palette.accent} />
      </EmptyState>
      <HelpBlock />
    </Screen>
  );
}
