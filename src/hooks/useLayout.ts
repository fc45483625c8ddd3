import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  useWindowDimensions,
  type View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_MAX_WIDTH,
  type ContentWidth,
  SPACE,
  TWO_COLUMN_MIN_WIDTH,
} from '../theme/metrics';

export function useIsTwoColumn(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}

/** Returns the horizontal padding that centres the content column inside the safe area. */
export function useColumnPadding(contentWidth: ContentWidth = 'regular'): ViewStyle {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = Math.max((width - CONTENT_MAX_WIDTH[contentWidth]) / 2, left, right);
  return { paddingHorizontal: margin + SPACE.lg };
}

/** Returns 0 inside a tab, where the tab bar already covers the inset. */
export function useBottomInset(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? 0 : bottom;
}

interface MeasureProps {
  ref(view: View | null): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns the width of the view that receives the returned props, known before its first paint. */
export function useMeasuredWidth(): [number, MeasureProps] {
  const [width, setWidth] = useState(0);
  const measureProps = useMemo<MeasureProps>(() => {
    function updateWidth(measuredWidth = 0): void {
      // A hidden screen reports 0. Keeping the last width avoids an empty frame on return.
      if (measuredWidth > 0) {
        setWidth(Math.round(measuredWidth));
      }
    }
    return {
      ref: view => updateWidth(view?.offsetWidth),
      onLayout: event => updateWidth(event.nativeEvent.layout.width),
    };
  }, []);
  return [width, measureProps];
}
