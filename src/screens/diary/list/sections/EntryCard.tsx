import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { IconDisc } from '../../../../components/common/IconDisc';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { Touchable } from '../../../../components/common/Touchable';
import { MOOD_ICONS } from '../../../../components/mood/moodIcons';
import { formatClockTime, formatDay } from '../../../../domain/dateFormat';
import { type DiaryEntry, FEELING_TAGS } from '../../../../domain/diary/entry';
import { MOOD_LABELS } from '../../../../domain/mood';
import { getClockTime, getDayKey } from '../../../../domain/time';
import { RADIUS, SPACE } from '../../../../theme/metrics';
import { usePalette } from '../../../../theme/ThemeContext';
import { EntryExcerpt } from './EntryExcerpt';

interface Props {
  entry: DiaryEntry;
  query: string;
  is24Hour: boolean;
  hasMonthHeading: boolean;
}

function EntryListItem({ entry, query, is24Hour, hasMonthHeading }: Props): ReactElement {
  const navigation = useNavigation();
  const moodIcon = MOOD_ICONS[entry.mood];
  const moodColor = usePalette().tones[moodIcon.tone].foreground;
  const day = getDayKey(entry.createdAt);
  const timeText = formatClockTime(getClockTime(entry.createdAt), is24Hour);
  const tags = FEELING_TAGS.filter(tag => entry.tags.includes(tag));

  return (
    <>
      {hasMonthHeading && (
        <Heading preset="label" isSecondary style={styles.monthHeading}>
          {formatDay(day, 'monthYear')}
        </Heading>
      )}
      <Card isFlush>
        <Touchable
          testID="diary-entry"
          onPress={() => navigation.navigate('DiaryEdit', { id: entry.id })}
          style={styles.card}
        >
          <IconDisc {...moodIcon} size={44} />
          <View style={styles.details}>
            <View style={layoutStyles.splitRow}>
              <AppText preset="strong" color={moodColor}>
                {MOOD_LABELS[entry.mood]}
              </AppText>
              <AppText preset="caption" isSecondary style={layoutStyles.shrink}>
                {`${formatDay(day, 'weekdayShort')} · ${timeText}`}
              </AppText>
            </View>
            <EntryExcerpt entry={entry} query={query} />
            {tags.length > 0 && (
              <View style={styles.tags}>
                {tags.map(tag => (
                  <Badge key={tag} label={tag} />
                ))}
              </View>
            )}
          </View>
        </Touchable>
      </Card>
    </>
  );
}

export const EntryCard = memo(EntryListItem);

const styles = StyleSheet.create({
  monthHeading: { marginTop: SPACE.xs, marginBottom: SPACE.md },
  card: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  details: { flex: 1, justifyContent: 'center', gap: SPACE.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
