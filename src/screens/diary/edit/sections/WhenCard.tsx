import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { DateChip, TimeChip } from '../../../../components/common/DateTimeChips';
import { FieldError } from '../../../../components/common/FieldError';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import type { EntryValues } from '../../../../domain/diary/entryForm';
import {
  type ClockTime,
  type DayKey,
  getClockTime,
  getDayKey,
  moveTimestamp,
  shiftDay,
  type Timestamp,
} from '../../../../domain/time';
import { useToday } from '../../../../hooks/useClock';

interface Props {
  createdAt: Timestamp;
  initialCreatedAt: Timestamp;
  error: string | null;
  onChange(changes: Partial<EntryValues>): void;
}

function DateTimeCard({ createdAt, initialCreatedAt, error, onChange }: Props): ReactElement {
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const day = getDayKey(createdAt);
  const time = getClockTime(createdAt);
  const shortcut =
    day === yesterday ? { label: 'Today', day: today } : { label: 'Yesterday', day: yesterday };

  // Moving from the initial value restores it exactly when the user changes the fields back.
  function setDateTime(nextDay: DayKey, nextTime: ClockTime): void {
    onChange({ createdAt: moveTimestamp(initialCreatedAt, nextDay, nextTime) });
  }

  return (
    <Card title="When">
      <View style={layoutStyles.wrappingRow}>
        <DateChip label="Date" value={day} onChange={nextDay => setDateTime(nextDay, time)} />
        <TimeChip label="Time" value={time} onChange={nextTime => setDateTime(day, nextTime)} />
        <Button
          label={shortcut.label}
          variant="text"
          isCompact
          onPress={() => setDateTime(shortcut.day, time)}
        />
      </View>
      <FieldError message={error} />
    </Card>
  );
}

/** Memoised, so that a keystroke in the text field does not render these controls. */
export const WhenCard = memo(DateTimeCard);
