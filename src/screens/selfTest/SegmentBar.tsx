import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

/** Draws one segment for each item of `segments`, filled where the item is true. */
export function SegmentBar({ segments }: { segments: readonly boolean[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {segments.map((isFilled, index) => (
        <View key={index} style={[styles.segment, isFilled && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1, height: 7, borderRadius: RADIUS.pill, backgroundColor: palette.hairline },
  filled: { backgroundColor: palette.accent },
}));
