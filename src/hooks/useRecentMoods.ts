import { useMemo } from 'react';
import { type MoodPeriod, summarisePeriod } from '../domain/diary/trends';
import { selectEntriesNewestFirst, useAppSelector } from '../store/selectors';
import { useToday } from './useClock';

/** Summarises the `dayCount` days that end today. */
export function useRecentMoods(dayCount: number): MoodPeriod {
  const entries = useAppSelector(selectEntriesNewestFirst);
  const today = useToday();
  return useMemo(() => summarisePeriod(entries, today, dayCount), [entries, today, dayCount]);
}
