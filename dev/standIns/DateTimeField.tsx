import { type ChangeEvent, type ReactElement, useState } from 'react';
import { EARLIEST_DAY, toClockTime, toDayKey, toLocalDate } from '../../src/domain/time';
import type { DateTimeFieldProps } from '../../src/services/services';

/** Lays the browser's own input, transparent, over the app's chip. */
export function DateTimeField({
  mode,
  label,
  value,
  maximumDate,
  onChange,
  children,
}: DateTimeFieldProps): ReactElement {
  // Holds incomplete input, such as the year "0020" on the way to "2026".
  const [partialText, setPartialText] = useState<string | null>(null);
  const isDate = mode === 'date';

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const isComplete = target.value !== '' && !target.validity.rangeUnderflow;
    setPartialText(isComplete ? null : target.value);
    if (isComplete) {
      onChange(isDate ? toLocalDate(target.value) : toLocalDate(toDayKey(value), target.value));
    }
  }

  return (
    <div className="date-time-field">
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={label}
        value={partialText ?? (isDate ? toDayKey(value) : toClockTime(value))}
        min={isDate ? EARLIEST_DAY : undefined}
        max={maximumDate && toDayKey(maximumDate)}
        onChange={handleChange}
        onBlur={() => setPartialText(null)}
        onClick={event => event.currentTarget.showPicker()}
      />
    </div>
  );
}
