import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { PLOT_MARGIN } from '../../../../components/charts/LinePlot';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { useMeasuredWidth } from '../../../../hooks/useLayout';
import { HORIZONTAL_PAN_OPTIONS } from '../../../../hooks/useSwipe';

/** Reports a tap or drag over the plot as a fraction of its width, from 0 to 1. */
export function ChartScrubber({ onScrub }: { onScrub(fraction: number): void }): ReactElement {
  const [width, measureProps] = useMeasuredWidth();
  const pressX = useRef<number | undefined>(undefined);

  function scrubTo(x: number): void {
    onScrub((x - PLOT_MARGIN) / (width - 2 * PLOT_MARGIN));
  }

  const dragGesture = usePanGesture({
    ...HORIZONTAL_PAN_OPTIONS,
    onUpdate: event => {
      pressX.current = event.x;
      scrubTo(event.x);
    },
  });

  return (
    <View style={StyleSheet.absoluteFill} {...measureProps}>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <Pressable
          role="button"
          aria-label="Show a day on the chart"
          onPressIn={event => {
            pressX.current = event.nativeEvent.locationX;
          }}
          // A press from a keyboard or screen reader has no position, and selects the latest day.
          onPress={() => scrubTo(pressX.current ?? width)}
          style={layoutStyles.fill}
        />
      </GestureDetector>
    </View>
  );
}
