import type { SkippedRecord } from '../../domain/skippedRecord';
import type { KeyValueStorage } from '../../services/storage';
import { paginateRecords, type StoredPage } from './pagination';
import {
  listPageNumbers,
  parseHighWaterMark,
  probeHighWaterMark,
  readSnapshot,
} from './snapshotReader';
import {
  collectPageNumbers,
  createHead,
  getPageKey,
  type Head,
  HEAD_KEY,
  HIGH_WATER_MARK_KEY,
  type Slices,
} from './storageFormat';

export interface LoadedData {
  slices: Slices;
  corruptValues: SkippedRecord[];
}

interface WritePlan {
  head: Head;
  pagesByList: Map<string, StoredPage[]>;
  newPages: StoredPage[];
}

const EMPTY_HEAD_TEXT = JSON.stringify(createHead({}, {}));

/**
 * Stores each list as copy-on-write pages under one head key. Writing the head is the only commit
 * point, so an interruption leaves the old state or the new one. Calls must not overlap.
 */
export class PagedStorage {
  private hasHead = false;
  private storedHighWaterMark: number | null = 0;
  private pagesByList = new Map<string, StoredPage[]>();
  /** Page numbers that the stored head may reference. They are never overwritten. */
  private referencedNumbers = new Set<number>();
  /** Page numbers whose key may hold a value. */
  private occupiedNumbers = new Set<number>();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadSlices(): Promise<LoadedData> {
    const snapshot = await readSnapshot(this.storage);
    if (snapshot === null) {
      return { slices: {}, corruptValues: [] };
    }
    const { head, pagesByList, highWaterMark, corruptValues } = snapshot;
    this.hasHead = true;
    // Null forces the next save to rewrite a mark that may be one of the corrupt values.
    this.storedHighWaterMark = corruptValues.length > 0 ? null : highWaterMark;
    this.pagesByList = pagesByList;
    this.referencedNumbers = collectPageNumbers(head.lists);
    this.occupiedNumbers = new Set(listPageNumbers(highWaterMark));

    const slices = { ...head.values };
    for (const [listName, pages] of pagesByList) {
      slices[listName] = pages.flatMap(page => page.records);
    }
    return { slices, corruptValues };
  }

  async saveSlices(slices: Slices): Promise<void> {
    const { head, pagesByList, newPages } = this.planWrite(slices);
    await this.writePages(newPages);

    // A rejected write may still have been applied, so these stay protected until one succeeds.
    newPages.forEach(page => this.referencedNumbers.add(page.pageNumber));
    await this.storage.setItem(HEAD_KEY, JSON.stringify(head));
    this.hasHead = true;
    this.pagesByList = pagesByList;
    this.referencedNumbers = collectPageNumbers(head.lists);

    await this.removeOrphanPages();
  }

  /** Removes every key. It needs no prior load, so it also works on unreadable data. */
  async purgeAll(): Promise<void> {
    const markText = await this.storage.getItem(HIGH_WATER_MARK_KEY).catch(() => null);
    const highWaterMark = await probeHighWaterMark(this.storage, parseHighWaterMark(markText) ?? 0);
    await this.storage.setItem(HEAD_KEY, EMPTY_HEAD_TEXT);
    this.hasHead = false;
    this.storedHighWaterMark = null;
    this.pagesByList = new Map();
    this.referencedNumbers = new Set();
    this.occupiedNumbers = new Set(listPageNumbers(highWaterMark));

    await this.removeOrphanPages();
    if (this.occupiedNumbers.size > 0) {
      throw new Error(`removeItem rejected for ${this.occupiedNumbers.size} page keys`);
    }
    await this.storage.removeItem(HIGH_WATER_MARK_KEY);
    await this.storage.removeItem(HEAD_KEY);
  }

  private planWrite(slices: Slices): WritePlan {
    const values: Head['values'] = {};
    const lists: Head['lists'] = {};
    const pagesByList = new Map<string, StoredPage[]>();
    const newPages: StoredPage[] = [];
    for (const [name, slice] of Object.entries(slices)) {
      if (!Array.isArray(slice)) {
        values[name] = slice;
        continue;
      }
      const pages: StoredPage[] = [];
      for (const page of paginateRecords(slice, this.pagesByList.get(name) ?? [])) {
        const pageNumber = page.pageNumber ?? this.findFreeNumber(newPages.at(-1)?.pageNumber);
        pages.push({ ...page, pageNumber });
        if (page.pageNumber === null) {
          newPages.push({ ...page, pageNumber });
        }
      }
      pagesByList.set(name, pages);
      lists[name] = pages.map(page => page.pageNumber);
    }
    return { head: createHead(values, lists), pagesByList, newPages };
  }

  /** Takes the lowest free number, which keeps the high-water mark near the page count. */
  private findFreeNumber(previousNumber = -1): number {
    let pageNumber = previousNumber + 1;
    while (this.referencedNumbers.has(pageNumber)) {
      pageNumber += 1;
    }
    return pageNumber;
  }

  private async writePages(pages: readonly StoredPage[]): Promise<void> {
    pages.forEach(page => this.occupiedNumbers.add(page.pageNumber));
    const requiredMark = Math.max(-1, ...this.occupiedNumbers) + 1;
    if (this.storedHighWaterMark === null || requiredMark > this.storedHighWaterMark) {
      if (!this.hasHead) {
        // A load treats a mark without a head as corruption, so the head must exist first.
        await this.storage.setItem(HEAD_KEY, EMPTY_HEAD_TEXT);
      }
      await this.storage.setItem(HIGH_WATER_MARK_KEY, String(requiredMark));
      this.storedHighWaterMark = requiredMark;
    }
    // Sequential, so that no write is still in flight when a rejection ends the save.
    for (const page of pages) {
      await this.storage.setItem(getPageKey(page.pageNumber), JSON.stringify(page.records));
    }
  }

  /** Never rejects. A page that cannot be removed stays occupied, and the next save retries. */
  private async removeOrphanPages(): Promise<void> {
    const orphans = [...this.occupiedNumbers].filter(number => !this.referencedNumbers.has(number));
    await Promise.allSettled(
      orphans.map(async pageNumber => {
        await this.storage.removeItem(getPageKey(pageNumber));
        this.occupiedNumbers.delete(pageNumber);
      }),
    );
  }
}
