import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { formatPlaybackTime } from '../../../domain/content/media';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';

interface Props {
  positionSec: number;
  durationSec: number;
  isDisabled: boolean;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, isDisabled, onSeek }: Props): ReactElement {
  const palette = usePalette();
  // While dragging, the thumb's position takes precedence over playback progress.
  const [dragSec, setDragSec] = useState<number | null>(null);
  const shownSec = Math.min(dragSec ?? positionSec, durationSec);
  const positionText = formatPlaybackTime(shownSec);
  const durationText = formatPlaybackTime(durationSec);
  const valueText = `${positionText} of ${durationText}`;

  function finishDrag(targetSec: number): void {
    onSeek(targetSec);
    setDragSec(null);
  }

  return (
    <View>
      <Slider
        // The native slider reads only the `accessibility*` props.
        accessibilityLabel="Position"
        accessibilityValue={{ text: valueText }}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={valueText}
        value={shownSec}
        maximumValue={durationSec}
        disabled={isDisabled}
        tapToSeek
        onSlidingStart={setDragSec}
        // A screen reader changes the value without starting a drag.
        onValueChange={dragSec === null ? onSeek : setDragSec}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
      <View aria-hidden style={layoutStyles.splitRow}>
        <AppText testID="playback-position" preset="caption" isSecondary>
          {positionText}
        </AppText>
        <AppText preset="caption" isSecondary>
          {durationText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
