import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { SPACE } from '../../../../theme/metrics';

interface Props extends PropsWithChildren {
  /** Completes the accessible names, as in "Previous month". */
  unit: 'period' | 'month' | 'day';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

export function Stepper({ unit, hasPrevious, hasNext, onStep, children }: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={layoutStyles.fill}>
        {children}
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -SPACE.sm },
});
