import { type ReactElement, useMemo, useState } from 'react';
import { Card } from '../../../components/common/Card';
import { PillSwitch } from '../../../components/common/PillSwitch';
import { Screen } from '../../../components/screen/Screen';
import { useDiaryFilter } from '../../../contexts/DiaryFilterContext';
import { formatDayRange } from '../../../domain/dateFormat';
import {
  computePeriodChange,
  findFirstLoggedDay,
  summarisePeriod,
  YEAR_DAY_COUNT,
} from '../../../domain/diary/trends';
import {
  countDaysBetween,
  type DayKey,
  type DayRange,
  getMonthStart,
  shiftDay,
} from '../../../domain/time';
import { useToday } from '../../../hooks/useClock';
import { selectEntriesNewestFirst, useAppSelector } from '../../../store/selectors';
import { FeelingsCard, MoodsCard } from './sections/FrequencyCards';
import { MoodCalendar } from './sections/MoodCalendar';
import { PeriodChart } from './sections/PeriodChart';
import { PeriodFigures } from './sections/PeriodFigures';
import { Stepper } from './sections/Stepper';

const RANGE_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: YEAR_DAY_COUNT, label: 'Year' },
];

const DEFAULT_DAY_COUNT = 30;

/** Reopens at the days that the diary is filtered to, so a search through the past can resume. */
function getInitialPosition(
  range: DayRange | null,
  today: DayKey,
): { dayCount: number; periodsAgo: number } {
  const { firstDay, lastDay } = range ?? { firstDay: today, lastDay: today };
  const dayCount =
    firstDay === lastDay ? DEFAULT_DAY_COUNT : countDaysBetween(firstDay, lastDay) + 1;
  const daysAgo = Math.max(0, countDaysBetween(lastDay, today));
  return { dayCount, periodsAgo: Math.floor(daysAgo / dayCount) };
}

export function TrendsScreen(): ReactElement {
  const today = useToday();
  const entries = useAppSelector(selectEntriesNewestFirst);
  const { range } = useDiaryFilter().filter;
  const [{ dayCount, periodsAgo }, setRange] = useState(() => getInitialPosition(range, today));
  const firstLoggedDay = useMemo(() => findFirstLoggedDay(entries, today), [entries, today]);

  const period = summarisePeriod(entries, shiftDay(today, -periodsAgo * dayCount), dayCount);
  const monthStart = getMonthStart(period.lastDay);

  return (
    <Screen header={{ title: 'Trends' }}>
      <PillSwitch
        label="Period"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={value => setRange({ dayCount: value, periodsAgo: 0 })}
      />
      <Card>
        <Stepper
          unit="period"
          text={formatDayRange(period, today)}
          hasPrevious={period.firstDay > firstLoggedDay}
          hasNext={periodsAgo > 0}
          onStep={step => setRange({ dayCount, periodsAgo: periodsAgo - step })}
        />
        <PeriodChart period={period} />
        <PeriodFigures period={period} change={computePeriodChange(entries, period)} />
      </Card>
      <FeelingsCard period={period} />
      <MoodsCard period={period} />
      <MoodCalendar
        key={monthStart}
        entries={entries}
        initialMonthStart={monthStart}
        today={today}
      />
    </Screen>
  );
}
