import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';

export interface Figure {
  value: string;
  label: string;
}

/** A row of large numbers, each with a caption. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible testID="figure" style={styles.figure}>
          <AppText preset="display" color={palette.accent}>
            {value}
          </AppText>
          <AppText preset="caption" isSecondary isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: '24%', maxWidth: '100%' },
});
