import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useDiaryFilter } from '../../../contexts/DiaryFilterContext';
import type { DiaryEntry } from '../../../domain/diary/entry';
import { SPACE } from '../../../theme/metrics';
import { useMotionDuration } from '../../../theme/ThemeContext';

interface ListScrolling {
  listRef: RefObject<FlatList<DiaryEntry> | null>;
  /** Lets a short list stay scrolled past the chart, so it does not jump as matches change. */
  minContentHeight: number | undefined;
  handleListLayout(event: LayoutChangeEvent): void;
  handleChartLayout(event: LayoutChangeEvent): void;
  /** Makes room for the matches below the filter panel and above the keyboard. */
  scrollPastChart(): void;
}

export function useListScrolling(): ListScrolling {
  const { resetCount } = useDiaryFilter();
  const animated = useMotionDuration() > 0;
  const listRef = useRef<FlatList<DiaryEntry>>(null);
  const heights = useRef({ list: 0, chart: 0 });
  const [target, setTarget] = useState<{ offset: number; minContentHeight: number }>();
  useScrollToTop(listRef);

  useEffect(() => {
    setTarget(undefined);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetCount]);

  useEffect(() => {
    if (target) {
      // One frame later the native view has its new minimum height.
      requestAnimationFrame(() =>
        listRef.current?.scrollToOffset({ offset: target.offset, animated }),
      );
    }
  }, [target, animated]);

  return {
    listRef,
    minContentHeight: target?.minContentHeight,
    handleListLayout: event => {
      heights.current.list = event.nativeEvent.layout.height;
    },
    handleChartLayout: event => {
      heights.current.chart = event.nativeEvent.layout.height;
    },
    scrollPastChart: () => {
      const offset = heights.current.chart + SPACE.lg;
      setTarget({ offset, minContentHeight: offset + heights.current.list });
    },
  };
}
