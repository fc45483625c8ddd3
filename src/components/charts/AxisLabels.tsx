import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';

/** Evenly spaced labels for a horizontal axis. The chart's summary speaks for them. */
export function AxisLabels({ labels }: { labels: readonly string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <AppText key={index} preset="caption" isSecondary style={layoutStyles.shrink}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
});
