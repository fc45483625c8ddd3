import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { type Figure, Figures } from '../../../../components/common/Figures';
import { type MoodPeriod, YEAR_DAY_COUNT } from '../../../../domain/diary/trends';
import { formatAverage, formatChange } from '../../../../domain/numbers';

interface Props {
  period: MoodPeriod;
  change: number | null;
}

export function PeriodFigures({ period, change }: Props): ReactElement | null {
  const { average, days, loggedDays } = period;
  if (average === null) {
    return null;
  }
  const figures: Figure[] = [
    { value: formatAverage(average), label: 'average' },
    {
      value: String(loggedDays.length),
      label: loggedDays.length === 1 ? 'day logged' : 'days logged',
    },
  ];
  if (change !== null) {
    const periodName = days.length === YEAR_DAY_COUNT ? 'year' : days.length;
    figures.push({ value: formatChange(change), label: `on previous ${periodName}` });
  }
  return (
    <>
      <Divider bold />
      <Figures figures={figures} />
    </>
  );
}
