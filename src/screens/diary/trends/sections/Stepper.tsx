import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { LiveRegion } from '../../../../components/common/LiveRegion';
import { SPACE } from '../../../../theme/metrics';

interface Props extends PropsWithChildren {
  /** Completes the accessible names, as in "Previous month". */
  unit: 'period' | 'month' | 'day';
  /** The current value. It is shown as a heading unless there are `children`. */
  text: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

export function Stepper({
  unit,
  text,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <LiveRegion text={text} style={layoutStyles.fill}>
        {children ?? (
          <Heading preset="strong" isCentered>
            {text}
          </Heading>
        )}
      </LiveRegion>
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
