import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { formatDayInContext } from '../../../../domain/dateFormat';
import { formatEntryCount } from '../../../../domain/diary/entry';
import type { LoggedDay } from '../../../../domain/diary/trends';
import { formatAverage } from '../../../../domain/numbers';
import type { DayKey } from '../../../../domain/time';
import { useToday } from '../../../../hooks/useClock';
import { RADIUS, SPACE } from '../../../../theme/metrics';
import { createStylesHook, usePalette } from '../../../../theme/ThemeContext';
import { useOpenDiaryList } from '../../useOpenDiaryList';
import { Stepper } from './Stepper';

interface Props {
  loggedDays: readonly LoggedDay[];
  selectedDay: LoggedDay;
  onSelect(day: DayKey | undefined): void;
}

export function SelectedDayPanel({ loggedDays, selectedDay, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const openDiaryList = useOpenDiaryList();
  const index = loggedDays.indexOf(selectedDay);
  const { day, average, entries } = selectedDay;
  const dateText = formatDayInContext(day, 'weekdayShort', today);
  const summaryText = `Average ${formatAverage(average)} · ${formatEntryCount(entries.length)}`;

  return (
    <View style={styles.panel}>
      <Stepper
        unit="day"
        text={`${dateText}. ${summaryText}`}
        hasPrevious={index > 0}
        hasNext={index < loggedDays.length - 1}
        onStep={step => onSelect(loggedDays[index + step]?.day)}
      >
        <Touchable
          onPress={() => openDiaryList({ range: { firstDay: day, lastDay: day } })}
          style={styles.summary}
        >
          <AppText preset="strong" isCentered>
            {dateText}
          </AppText>
          <AppText preset="caption" isCentered>
            {summaryText}
          </AppText>
          <AppText preset="label" color={palette.accent} isCentered>
            See entries
          </AppText>
        </Touchable>
      </Stepper>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  panel: {
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.tones.accent.tint,
  },
  summary: { gap: 2, paddingVertical: SPACE.sm, borderRadius: RADIUS.field },
}));
