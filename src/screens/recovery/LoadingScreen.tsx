import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { usePalette } from '../../theme/ThemeContext';

const SLOW_LOAD_THRESHOLD_MS = 1500;

/** Draws nothing during a normal load, so the native launch background stays without a flash. */
export function LoadingScreen(): ReactElement | null {
  const palette = usePalette();
  const isSlow = useHasElapsed(SLOW_LOAD_THRESHOLD_MS);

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
