import type { ReactElement } from 'react';
import { formatClockTime, formatRelativeDay } from '../../domain/dateFormat';
import { type ClockTime, type DayKey, toClockTime, toDayKey, toLocalDate } from '../../domain/time';
import { useIs24HourClock, useToday } from '../../hooks/useClock';
import { useServices } from '../../services/ServicesContext';
import { ChipContent } from './Chip';

interface Props<Value> {
  /** The accessible name. */
  label: string;
  value: Value;
  onChange(value: Value): void;
}

/** A day without a daylight saving transition, on which every clock time exists. */
const TIME_PICKER_DAY: DayKey = '2020-06-15';

export function DateChip({ label, value, onChange }: Props<DayKey>): ReactElement {
  const { DateTimeField } = useServices();
  const today = useToday();
  const valueText = formatRelativeDay(value, today);
  // An entry written further east can be dated after today, and the picker must not clamp it.
  const maximumDay = value > today ? value : today;
  return (
    <DateTimeField
      mode="date"
      label={label}
      value={toLocalDate(value)}
      valueText={valueText}
      maximumDate={toLocalDate(maximumDay, '23:59')}
      onChange={date => onChange(toDayKey(date))}
    >
      <ChipContent icon="calendar-blank-outline" label={valueText} />
    </DateTimeField>
  );
}

export function TimeChip({ label, value, onChange }: Props<ClockTime>): ReactElement {
  const { DateTimeField } = useServices();
  const valueText = formatClockTime(value, useIs24HourClock());
  return (
    <DateTimeField
      mode="time"
      label={label}
      value={toLocalDate(TIME_PICKER_DAY, value)}
      valueText={valueText}
      onChange={date => onChange(toClockTime(date))}
    >
      <ChipContent icon="clock-outline" label={valueText} />
    </DateTimeField>
  );
}
