import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTwoColumn } from '../../hooks/useLayout';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { BundledImage } from './BundledImage';

interface Props {
  imagePath: string;
  title: string;
  subtitle?: string;
  /** A separate control, drawn over the image's corner. */
  accessory?: ReactNode;
  onPress(): void;
}

export function ImageCard({ imagePath, title, subtitle, accessory, onPress }: Props): ReactElement {
  const styles = useStyles();
  const aspectRatio = useIsTwoColumn() ? 2 : 4 / 3;
  return (
    <Card isFlush style={layoutStyles.grow}>
      <Touchable onPress={onPress} style={styles.button}>
        <BundledImage path={imagePath} style={{ aspectRatio }} />
        <View style={styles.text}>
          <AppText preset="label">{title}</AppText>
          {subtitle !== undefined && (
            <AppText preset="caption" isSecondary>
              {subtitle}
            </AppText>
          )}
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  button: { flexGrow: 1, borderRadius: RADIUS.card },
  text: { padding: SPACE.md },
  accessory: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
