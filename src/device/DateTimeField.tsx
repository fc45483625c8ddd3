import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppModal } from '../components/common/AppModal';
import { Button } from '../components/common/Button';
import { Sheet } from '../components/common/Sheet';
import { ModalToastOutlet } from '../components/common/ToastOutlet';
import { Touchable } from '../components/common/Touchable';
import { EARLIEST_DAY, toLocalDate } from '../domain/time';
import { useIs24HourClock } from '../hooks/useClock';
import type { DateTimeFieldProps } from '../services/services';
import { RADIUS } from '../theme/metrics';
import { useAppTheme } from '../theme/ThemeContext';

function getMinimumDate(mode: DateTimeFieldProps['mode']): Date | undefined {
  return mode === 'date' ? toLocalDate(EARLIEST_DAY) : undefined;
}

/** iOS has no picker dialog, so its inline picker is shown in a sheet. */
function PickerSheet({
  mode,
  label,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimeFieldProps & { onClose(): void }): ReactElement {
  const { isDark, palette } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmSelection(): void {
    onChange(selectedDate);
    onClose();
  }

  return (
    <AppModal label={label} onClose={onClose}>
      <Sheet
        title={label}
        footer={<Button label="Done" onPress={confirmSelection} />}
        toastOutlet={<ModalToastOutlet />}
        onClose={onClose}
      >
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          minimumDate={getMinimumDate(mode)}
          maximumDate={maximumDate}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={palette.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
      </Sheet>
    </AppModal>
  );
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, label, value, valueText, maximumDate, onChange, children } = props;
  const is24Hour = useIs24HourClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate: getMinimumDate(mode),
        maximumDate,
        is24Hour,
        onValueChange: (_event, date) => onChange(date),
      });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={styles.field}
      >
        {children}
      </Touchable>
      {isSheetOpen && <PickerSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.pill },
  picker: { alignSelf: 'center' },
});
