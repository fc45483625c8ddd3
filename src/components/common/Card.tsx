import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { Heading } from './AppText';

interface Props extends ViewProps {
  title?: string;
  /** Removes the padding, for children that are pressable from edge to edge. */
  isFlush?: boolean;
}

export function Card({ title, isFlush, style, children, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, !isFlush && styles.padded, style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: { backgroundColor: palette.card, borderRadius: RADIUS.card, boxShadow: palette.cardShadow },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divider: { marginHorizontal: SPACE.lg },
}));
