import { useEffect } from 'react';
import type { DiaryEntry } from '../../../domain/diary/entry';
import { getFoldedText } from '../../../domain/diary/search';

const START_DELAY_MS = 200;
const BATCH_SIZE = 200;

/** Fills the search cache in small batches, so that the first keystroke need not fold every entry. */
export function useSearchIndexing(entries: readonly DiaryEntry[]): void {
  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0), START_DELAY_MS);
    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      entries.slice(startIndex, endIndex).forEach(getFoldedText);
      if (endIndex < entries.length) {
        timer = setTimeout(() => indexBatch(endIndex), 0);
      }
    }
    return () => clearTimeout(timer);
  }, [entries]);
}
