import { type ReactElement, useMemo, useState } from 'react';
import { Heading } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { PillSwitch } from '../../../components/common/PillSwitch';
import { Screen } from '../../../components/screen/Screen';
import { formatDayRange } from '../../../domain/dateFormat';
import {
  computePeriodChange,
  findFirstLoggedDay,
  summarisePeriod,
  YEAR_DAY_COUNT,
} from '../../../domain/diary/trends';
import { shiftDay } from '../../../domain/time';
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

export function TrendsScreen(): ReactElement {
  const today = useToday();
  const entries = useAppSelector(selectEntriesNewestFirst);
  const [{ dayCount, periodsAgo }, setRange] = useState({ dayCount: 30, periodsAgo: 0 });
  const firstLoggedDay = useMemo(() => findFirstLoggedDay(entries, today), [entries, today]);

  const period = summarisePeriod(entries, shiftDay(today, -periodsAgo * dayCount), dayCount);
  const periodEntries = period.loggedDays.flatMap(day => day.entries);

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
          hasPrevious={period.firstDay > firstLoggedDay}
          hasNext={periodsAgo > 0}
          onStep={step => setRange({ dayCount, periodsAgo: periodsAgo - step })}
        >
          <Heading preset="strong" isCentered>
            {formatDayRange(period.firstDay, period.lastDay, today)}
          </Heading>
        </Stepper>
        <PeriodChart period={period} />
        <PeriodFigures period={period} change={computePeriodChange(entries, period)} />
      </Card>
      <FeelingsCard entries={periodEntries} />
      <MoodsCard entries={periodEntries} />
      <MoodCalendar entries={entries} today={today} />
    </Screen>
  );
}
