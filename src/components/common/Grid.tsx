import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTwoColumn } from '../../hooks/useLayout';
import { SPACE } from '../../theme/metrics';

/** Lays out children in equal columns: by default one, or two on a wide screen. */
export function Grid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount?: number }>): ReactElement {
  const defaultColumnCount = useIsTwoColumn() ? 2 : 1;
  const width = `${100 / (columnCount ?? defaultColumnCount)}%` as const;
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.grid}>
      {cells.map(cell => (
        <View key={cell.key} style={[styles.cell, { width }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const HALF_GAP = SPACE.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
