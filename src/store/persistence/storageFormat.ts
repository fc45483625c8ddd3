import * as v from 'valibot';

export const HEAD_KEY = 'periwinkle:head';
/** Holds a number above every page number ever written, which bounds the search for orphans. */
export const HIGH_WATER_MARK_KEY = 'periwinkle:high-water-mark';

/** About 6 GB of pages. A larger stored number is corrupt, and would stall the orphan search. */
const MAX_PAGE_NUMBER = 100_000;

export type Slices = Record<string, unknown>;

export function getPageKey(pageNumber: number): string {
  return `periwinkle:page:${pageNumber}`;
}

const pageNumberSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_PAGE_NUMBER),
);

const headSchema = v.object({
  /** The slices that are not lists, stored inline. */
  values: v.record(v.string(), v.unknown()),
  /** The page numbers of each list, in order. */
  lists: v.record(v.string(), v.array(pageNumberSchema)),
  /** Redundant, so that a lost or duplicated page number is detected. */
  pageCount: v.number(),
});
export type Head = v.InferOutput<typeof headSchema>;

export function collectPageNumbers(lists: Head['lists']): Set<number> {
  return new Set(Object.values(lists).flat());
}

export function createHead(values: Head['values'], lists: Head['lists']): Head {
  return { values, lists, pageCount: collectPageNumbers(lists).size };
}

export const storedHeadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  headSchema,
  v.check(head => collectPageNumbers(head.lists).size === head.pageCount),
);

export const storedPageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.custom<unknown[]>(value => Array.isArray(value) && value.length > 0),
);

export const storedHighWaterMarkSchema = v.pipe(v.string(), v.parseJson(), pageNumberSchema);
