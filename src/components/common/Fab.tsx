import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { FIXED_COLORS } from '../../theme/palette';
import { GradientView } from './Brand';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

interface Props {
  /** The accessible name. */
  label: string;
  onPress(): void;
}

export function Fab({ label, onPress }: Props): ReactElement {
  return (
    <View style={styles.shadow}>
      <GradientView style={styles.circle}>
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.circle}>
          <Icon name="plus" size={28} color={FIXED_COLORS.onGradient} />
        </Touchable>
      </GradientView>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { alignSelf: 'flex-end', borderRadius: RADIUS.pill, boxShadow: FIXED_COLORS.fabShadow },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: RADIUS.pill,
  },
});
