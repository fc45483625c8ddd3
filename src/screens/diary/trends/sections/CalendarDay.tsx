import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { MoodGlyph } from '../../../../components/mood/MoodGlyph';
import { MOOD_ICONS } from '../../../../components/mood/moodIcons';
import { formatDay } from '../../../../domain/dateFormat';
import { formatEntryCount } from '../../../../domain/diary/entry';
import type { DailyMood } from '../../../../domain/diary/trends';
import { MOOD_LABELS, roundToMood } from '../../../../domain/mood';
import type { DayKey } from '../../../../domain/time';
import { RADIUS, SPACE } from '../../../../theme/metrics';
import { createStylesHook, usePalette } from '../../../../theme/ThemeContext';
import { useOpenDiaryList } from '../../useOpenDiaryList';

export function CalendarDay({
  summary,
  today,
}: {
  summary: DailyMood;
  today: DayKey;
}): ReactElement {
  const styles = useStyles();
  const { tones } = usePalette();
  const navigation = useNavigation();
  const openDiaryList = useOpenDiaryList();
  const { day, average, entries } = summary;
  const mood = average === null ? null : roundToMood(average);
  const tone = mood && tones[MOOD_ICONS[mood].tone];
  const isDisabled = mood === null && day > today;
  const status = mood ? `${MOOD_LABELS[mood]}, ${formatEntryCount(entries.length)}` : 'no entries';

  return (
    <Touchable
      aria-label={`${formatDay(day, 'weekdayLong')}, ${status}`}
      accessibilityHint={mood ? 'Shows the entries' : 'Starts an entry'}
      disabled={isDisabled}
      onPress={() =>
        mood
          ? openDiaryList({ range: { firstDay: day, lastDay: day } })
          : navigation.navigate('DiaryEdit', { day })
      }
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.cell, { backgroundColor: tone?.tint }, day === today && styles.today]}>
        <AppText preset={mood ? 'small' : 'caption'} color={tone?.foreground} isSecondary>
          {formatDay(day, 'dayOfMonth')}
        </AppText>
        {mood && <MoodGlyph mood={mood} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: { flexGrow: 1, padding: 2, borderRadius: RADIUS.button },
  disabled: { opacity: 0.45 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.accent },
}));
