import { type ReactElement, useState } from 'react';
import { MoodChart } from '../../../../components/charts/MoodChart';
import { AppText } from '../../../../components/common/AppText';
import {
  findNearestLoggedDay,
  MIN_CHART_POINT_COUNT,
  type MoodPeriod,
  YEAR_DAY_COUNT,
} from '../../../../domain/diary/trends';
import type { DayKey } from '../../../../domain/time';
import { ChartScrubber } from './ChartScrubber';
import { SelectedDayPanel } from './SelectedDayPanel';

export function PeriodChart({ period }: { period: MoodPeriod }): ReactElement {
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey>();
  const { days, loggedDays } = period;
  const selectedDay = loggedDays.find(({ day }) => day === selectedDayKey);
  const isSmoothed = days.length === YEAR_DAY_COUNT;
  const hasChart = loggedDays.length >= MIN_CHART_POINT_COUNT;

  function selectFraction(fraction: number): void {
    setSelectedDayKey(findNearestLoggedDay(period, fraction * (days.length - 1))?.day);
  }

  return (
    <>
      <MoodChart
        period={period}
        height={156}
        isSmoothed={isSmoothed}
        selectedDay={selectedDay?.day}
        overlay={<ChartScrubber onScrub={selectFraction} />}
      />
      {hasChart && selectedDay && (
        <SelectedDayPanel
          loggedDays={loggedDays}
          selectedDay={selectedDay}
          onSelect={setSelectedDayKey}
        />
      )}
      {hasChart && !selectedDay && (
        <AppText preset="caption" isSecondary isCentered>
          {isSmoothed
            ? 'Each dot is a day. The line is a two-week average.'
            : 'Touch the chart to see a day.'}
        </AppText>
      )}
    </>
  );
}
