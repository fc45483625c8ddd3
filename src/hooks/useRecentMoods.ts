import { useMemo } from 'react';
import { type MoodPeriod, summarisePeriod } from '../domain/diary/trends';
import { selectEntriesByDay, useAppSelector } from '../store/selectors';
import { useToday } from './useClock';

/** Summarises the `dayCount` days that end today. */
export function useRecentMoods(dayCount: number): MoodPeriod {
  const entriesByDay = useAppSelector(selectEntriesByDay);
  const today = useToday();
  return useMemo(
    () => summarisePeriod(entriesByDay, today, dayCount),
    [entriesByDay, today, dayCount],
  );
}
