import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Replaces a chart that has fewer than two data points. */
export function ChartPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon name="chart-timeline-variant" />
      <AppText preset="caption" isSecondary isCentered>
        Log a few more days to see a trend
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  placeholder: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.sunken,
  },
}));
