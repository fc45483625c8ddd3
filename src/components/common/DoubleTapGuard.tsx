import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after mounting. The second tap of a double tap then cannot press a
 * control that has just appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const isActive = !useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
