import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTwoColumn } from '../../hooks/useLayout';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc, type TonedIcon } from './IconDisc';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props extends TonedIcon {
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A row in one column, and a stacked tile in two. */
export function ModuleTile(props: Props): ReactElement {
  const { icon, tone, title, subtitle, onPress } = props;
  return (
    <Card isFlush style={layoutStyles.grow}>
      {useIsTwoColumn() ? (
        <Touchable onPress={onPress} style={styles.stackedTile}>
          <IconDisc icon={icon} tone={tone} />
          <View>
            <AppText preset="strong">{title}</AppText>
            <AppText preset="caption" isSecondary>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
      ) : (
        <Row {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedTile: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
});
