import { useCallback, useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import { useMotionDuration } from '../theme/ThemeContext';

/** Returns an animated value, and a function that eases it to a target. */
export function useAnimation(initialValue: number): [Animated.Value, (toValue: number) => void] {
  const value = useAnimatedValue(initialValue);
  const duration = useMotionDuration();
  const animateTo = useCallback(
    (toValue: number) => {
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, { toValue, duration, easing, useNativeDriver: true }).start();
    },
    [value, duration],
  );
  return [value, animateTo];
}

/** Returns a value that animates from `startValue` to `endValue` on mount. */
export function useEntranceAnimation(startValue: number, endValue: number): Animated.Value {
  const [value, animateTo] = useAnimation(startValue);
  useEffect(() => animateTo(endValue), [animateTo, endValue]);
  return value;
}
