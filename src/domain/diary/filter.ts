import { formatDayRange } from '../dateFormat';
import { type Mood, MOOD_LABELS } from '../mood';
import { truncateText } from '../text';
import type { DayKey, DayRange } from '../time';
import { type DiaryEntry, type FeelingTag, filterByDayRange } from './entry';
import { foldQuery, getFoldedText } from './search';

export interface DiaryFilter {
  moods: readonly Mood[];
  tags: readonly FeelingTag[];
  requiresAllTags: boolean;
  query: string;
  range: DayRange | null;
}

const MAX_DESCRIBED_QUERY_LENGTH = 40;

export const EMPTY_FILTER: DiaryFilter = {
  moods: [],
  tags: [],
  requiresAllTags: false,
  query: '',
  range: null,
};

export function isFilterActive({ moods, tags, query, range }: DiaryFilter): boolean {
  return moods.length > 0 || tags.length > 0 || foldQuery(query) !== '' || range !== null;
}

export function describeFilter(filter: DiaryFilter, today: DayKey): string {
  const { moods, tags, requiresAllTags, query, range } = filter;
  return [
    range && formatDayRange(range, today),
    moods.map(mood => MOOD_LABELS[mood]).join(' or '),
    tags.join(requiresAllTags ? ' and ' : ' or '),
    query.trim() && `“${truncateText(query.trim(), MAX_DESCRIBED_QUERY_LENGTH)}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function matchesTags(entry: DiaryEntry, { tags, requiresAllTags }: DiaryFilter): boolean {
  const hasTag = (tag: FeelingTag): boolean => entry.tags.includes(tag);
  return requiresAllTags ? tags.every(hasTag) : tags.some(hasTag);
}

export function filterEntries(
  entries: readonly DiaryEntry[],
  filter: DiaryFilter,
): readonly DiaryEntry[] {
  if (!isFilterActive(filter)) {
    return entries;
  }
  const foldedQuery = foldQuery(filter.query);
  const inRange = filter.range ? filterByDayRange(entries, filter.range) : entries;
  return inRange.filter(
    entry =>
      (filter.moods.length === 0 || filter.moods.includes(entry.mood)) &&
      (filter.tags.length === 0 || matchesTags(entry, filter)) &&
      (foldedQuery === '' || getFoldedText(entry).includes(foldedQuery)),
  );
}
