import { formatDay } from '../dateFormat';
import { type Mood, MOOD_LABELS } from '../mood';
import { truncateText } from '../text';
import { type DayKey, getDayKey } from '../time';
import type { DiaryEntry, FeelingTag } from './entry';
import { foldQuery, getFoldedText } from './search';

export interface DiaryFilter {
  moods: readonly Mood[];
  tags: readonly FeelingTag[];
  requiresAllTags: boolean;
  query: string;
  day: DayKey | null;
}

const MAX_DESCRIBED_QUERY_LENGTH = 40;

export const EMPTY_FILTER: DiaryFilter = {
  moods: [],
  tags: [],
  requiresAllTags: false,
  query: '',
  day: null,
};

export function isFilterActive({ moods, tags, query, day }: DiaryFilter): boolean {
  return moods.length > 0 || tags.length > 0 || foldQuery(query) !== '' || day !== null;
}

export function describeFilter({ moods, tags, requiresAllTags, query, day }: DiaryFilter): string {
  return [
    day && formatDay(day, 'dayMonthYear'),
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
  return entries.filter(
    entry =>
      (filter.moods.length === 0 || filter.moods.includes(entry.mood)) &&
      (filter.tags.length === 0 || matchesTags(entry, filter)) &&
      (filter.day === null || getDayKey(entry.createdAt) === filter.day) &&
      (foldedQuery === '' || getFoldedText(entry).includes(foldedQuery)),
  );
}
