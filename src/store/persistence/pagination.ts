/** Keeps each stored value far below the 2 MB that Android's SQLite cursor can read. */
const MAX_PAGE_LENGTH = 64_000;

interface Page {
  /** Null until the page is assigned a storage key. */
  pageNumber: number | null;
  records: readonly unknown[];
  /** The length of `records` as JSON, in UTF-16 units. */
  jsonLength: number;
}

export interface StoredPage extends Page {
  pageNumber: number;
}

// Runs over every record on each save. Without a JIT, a loop is much faster than a callback.
function matchesAtIndex(page: Page, records: readonly unknown[], startIndex: number): boolean {
  const pageRecords = page.records;
  const recordCount = pageRecords.length;
  for (let offset = 0; offset < recordCount; offset += 1) {
    if (pageRecords[offset] !== records[startIndex + offset]) {
      return false;
    }
  }
  return true;
}

/** Two stored pages are never merged, because that would rewrite unchanged data. */
function canMergePages(first: Page, second: Page): boolean {
  const hasUnstoredPage = first.pageNumber === null || second.pageNumber === null;
  return hasUnstoredPage && first.jsonLength + second.jsonLength <= MAX_PAGE_LENGTH;
}

function mergePages(first: Page, second: Page): Page {
  return {
    pageNumber: null,
    records: first.records.concat(second.records),
    jsonLength: first.jsonLength + second.jsonLength,
  };
}

function createSingleRecordPage(record: unknown): Page {
  return { pageNumber: null, records: [record], jsonLength: JSON.stringify([record]).length };
}

/** Splits `records` into pages, reusing each stored page whose records are the same objects. */
export function paginateRecords(
  records: readonly unknown[],
  storedPages: readonly StoredPage[],
): Page[] {
  const pagesByFirstRecord = new Map(storedPages.map(page => [page.records[0], page]));
  const pages: Page[] = [];
  let index = 0;
  while (index < records.length) {
    const storedPage = pagesByFirstRecord.get(records[index]);
    const isReusable = storedPage !== undefined && matchesAtIndex(storedPage, records, index);
    const page = isReusable ? storedPage : createSingleRecordPage(records[index]);
    const previousPage = pages.at(-1);
    if (previousPage && canMergePages(previousPage, page)) {
      pages[pages.length - 1] = mergePages(previousPage, page);
    } else {
      pages.push(page);
    }
    index += page.records.length;
  }
  return pages;
}
