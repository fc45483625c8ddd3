import { collapseWhitespace, foldCase, truncateText } from '../text';
import type { DiaryEntry } from './entry';

interface Passage {
  before: string;
  match: string;
  after: string;
}

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
// Other combining marks, as in Devanagari, Thai and kana, distinguish letters and are retained.
const IGNORED_MARKS =
  /[\u0300-\u036F]|[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7]|[\u064B-\u065F\u0670]|[\uFE00-\uFE0F]/g;

// Characters that Unicode normalisation does not reduce to their plain form.
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 60;

function foldText(text: string): string {
  return foldCase(text.normalize('NFKD').replace(IGNORED_MARKS, ''))
    .replace(PLAIN_FORM_PATTERN, character => PLAIN_FORMS[character] ?? character)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize('NFC');
}

export function foldQuery(query: string): string {
  return foldText(query).trim();
}

const foldedTextCache = new WeakMap<DiaryEntry, string>();

/** Entries are immutable, so each one's text is folded once. */
export function getFoldedText(entry: DiaryEntry): string {
  let foldedText = foldedTextCache.get(entry);
  if (foldedText === undefined) {
    foldedText = foldText(entry.text);
    foldedTextCache.set(entry, foldedText);
  }
  return foldedText;
}

/** Binary search for the longest prefix of `text` that folds to at most `foldedLength` units. */
function findSourceIndex(text: string, foldedLength: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedLength) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function truncateStart(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= LEADING_CONTEXT_LENGTH) {
    return text;
  }
  const context = codePoints.slice(-LEADING_CONTEXT_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}`;
}

/** Returns the first match of `query` with its context, in the original spelling of `text`. */
export function findPassage(text: string, query: string): Passage | null {
  const foldedQuery = foldQuery(query);
  const foldedStart = foldedQuery === '' ? -1 : foldText(text).indexOf(foldedQuery);
  if (foldedStart === -1) {
    return null;
  }
  const foldedEnd = foldedStart + foldedQuery.length;
  const start = findSourceIndex(text, foldedStart);
  // The second term covers a match that ends inside one character's expansion, as "s" in "ß".
  const end = Math.max(findSourceIndex(text, foldedEnd), findSourceIndex(text, foldedEnd - 1) + 1);
  return {
    before: truncateStart(collapseWhitespace(text.slice(0, start)).trimStart()),
    match: collapseWhitespace(text.slice(start, end)),
    after: truncateText(collapseWhitespace(text.slice(end)).trimEnd(), TRAILING_CONTEXT_LENGTH),
  };
}
