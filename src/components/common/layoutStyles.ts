import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  /** Two items at opposite ends, which wrap at large text sizes. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  tightStack: { gap: SPACE.sm },
  stack: { gap: SPACE.md },
  sectionHeading: { marginTop: SPACE.sm },
});
