import * as v from 'valibot';
import type { SkippedRecord } from '../../domain/skippedRecord';
import type { KeyValueStorage } from '../../services/storage';
import { CorruptDataError } from './errors';
import type { StoredPage } from './pagination';
import {
  collectPageNumbers,
  getPageKey,
  type Head,
  HEAD_KEY,
  HIGH_WATER_MARK_KEY,
  storedHeadSchema,
  storedHighWaterMarkSchema,
  storedPageSchema,
} from './storageFormat';

const PROBE_BATCH_SIZE = 128;

interface Snapshot {
  head: Head;
  pagesByList: Map<string, StoredPage[]>;
  highWaterMark: number;
  /** The raw text of each stored value that could not be parsed. */
  corruptValues: SkippedRecord[];
}

export function listPageNumbers(count: number, start = 0): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}

async function readPageTexts(
  storage: KeyValueStorage,
  pageNumbers: readonly number[],
): Promise<Map<number, string>> {
  const texts = new Map<number, string>();
  await Promise.all(
    pageNumbers.map(async pageNumber => {
      const text = await storage.getItem(getPageKey(pageNumber));
      if (text !== null) {
        texts.set(pageNumber, text);
      }
    }),
  );
  return texts;
}

/** Rebuilds the mark by reading page keys from `start` until a whole batch is absent. */
export async function probeHighWaterMark(storage: KeyValueStorage, start: number): Promise<number> {
  const texts = await readPageTexts(storage, listPageNumbers(PROBE_BATCH_SIZE, start));
  return texts.size === 0 ? start : probeHighWaterMark(storage, start + PROBE_BATCH_SIZE);
}

export function parseHighWaterMark(text: string | null): number | null {
  const result = v.safeParse(storedHighWaterMarkSchema, text ?? '0');
  return result.success ? result.output : null;
}

function toCorruptValue(key: string, text: string | null): SkippedRecord {
  return { kind: 'storedValue', id: key, value: text };
}

function parsePages(
  head: Head,
  texts: ReadonlyMap<number, string>,
): Pick<Snapshot, 'pagesByList' | 'corruptValues'> {
  const pagesByList = new Map<string, StoredPage[]>();
  const corruptValues: SkippedRecord[] = [];
  for (const [listName, pageNumbers] of Object.entries(head.lists)) {
    const pages: StoredPage[] = [];
    for (const pageNumber of pageNumbers) {
      const text = texts.get(pageNumber) ?? null;
      const result = v.safeParse(storedPageSchema, text);
      if (text !== null && result.success) {
        pages.push({ pageNumber, records: result.output, jsonLength: text.length });
      } else {
        corruptValues.push(toCorruptValue(getPageKey(pageNumber), text));
      }
    }
    pagesByList.set(listName, pages);
  }
  return { pagesByList, corruptValues };
}

/** Reads everything stored and writes nothing. Resolves to null on a fresh install. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot | null> {
  const [headText, markText] = await Promise.all([
    storage.getItem(HEAD_KEY),
    storage.getItem(HIGH_WATER_MARK_KEY),
  ]);
  if (headText === null && markText === null) {
    return null;
  }
  const headResult = v.safeParse(storedHeadSchema, headText);
  if (!headResult.success) {
    throw new CorruptDataError(`The value of "${HEAD_KEY}" is missing or invalid`);
  }

  const head = headResult.output;
  const referenced = collectPageNumbers(head.lists);
  const texts = await readPageTexts(storage, [...referenced]);
  const { pagesByList, corruptValues } = parsePages(head, texts);

  const minimumMark = Math.max(-1, ...referenced) + 1;
  let highWaterMark = parseHighWaterMark(markText);
  if (highWaterMark === null || highWaterMark < minimumMark) {
    corruptValues.push(toCorruptValue(HIGH_WATER_MARK_KEY, markText));
    highWaterMark = await probeHighWaterMark(storage, minimumMark);
  }

  if (texts.size < referenced.size) {
    // A missing page can mean a corrupt number in the head, so an orphan may be the real page.
    const orphans = listPageNumbers(highWaterMark).filter(number => !referenced.has(number));
    for (const [pageNumber, text] of await readPageTexts(storage, orphans)) {
      corruptValues.push(toCorruptValue(getPageKey(pageNumber), text));
    }
  }
  return { head, pagesByList, highWaterMark, corruptValues };
}
