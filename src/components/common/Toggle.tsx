import { type ReactElement, useEffect } from 'react';
import { Animated, View } from 'react-native';
import { useAnimation } from '../../hooks/useAnimation';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { Touchable } from './Touchable';

interface Props {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

// Paper's Switch wraps the native control, whose touch target is under 44 dp high.
export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX, animateTo] = useAnimation(thumbOffset);
  useEffect(() => animateTo(thumbOffset), [animateTo, thumbOffset]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  activeTrack: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onAccent,
  },
}));
