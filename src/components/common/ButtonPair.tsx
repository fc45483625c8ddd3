import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';

/** Two buttons of equal width, which stack when a large label does not fit its half. */
export function ButtonPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  half: { flexGrow: 1, minWidth: '47.5%' },
});
