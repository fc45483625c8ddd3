import type { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimation } from './useAnimation';

const SWIPE_DISTANCE = 64;
const SWIPE_VELOCITY = 600;

/** Activates on horizontal movement only, so that the enclosing list can still scroll. */
export const HORIZONTAL_PAN_OPTIONS: Record<'activeOffsetX' | 'failOffsetY', [number, number]> = {
  activeOffsetX: [-12, 12],
  failOffsetY: [-16, 16],
};

interface Swipe {
  gesture: ReturnType<typeof usePanGesture>;
  /** Follows the finger, and eases back to 0 on release. */
  translateX: Animated.Value;
}

export function useSwipe(onSwipe: (direction: 'left' | 'right') => void): Swipe {
  const [translateX, animateTo] = useAnimation(0);
  const gesture = usePanGesture({
    ...HORIZONTAL_PAN_OPTIONS,
    onUpdate: event => translateX.setValue(event.translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const isSwipe =
        Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY;
      if (isSwipe && !canceled) {
        onSwipe(translationX < 0 ? 'left' : 'right');
      }
      animateTo(0);
    },
  });
  return { gesture, translateX };
}
