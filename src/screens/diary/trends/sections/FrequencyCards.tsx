import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { MoodGlyph } from '../../../../components/mood/MoodGlyph';
import { MOOD_ICONS } from '../../../../components/mood/moodIcons';
import { countMoods, type MoodPeriod, summariseTags } from '../../../../domain/diary/trends';
import { MOOD_LABELS } from '../../../../domain/mood';
import { FIXED_COLORS } from '../../../../theme/palette';
import { usePalette } from '../../../../theme/ThemeContext';
import { type Frequency, FrequencyBar } from './FrequencyBar';

interface CardProps {
  title: string;
  legend: string;
  frequencies: readonly Frequency[];
}

function FrequencyCard({ title, legend, frequencies }: CardProps): ReactElement | null {
  const maxCount = Math.max(0, ...frequencies.map(frequency => frequency.entryCount));
  if (maxCount === 0) {
    return null;
  }
  return (
    <Card>
      <View style={layoutStyles.splitRow}>
        <Heading>{title}</Heading>
        <AppText preset="caption" isSecondary style={layoutStyles.shrink}>
          {legend}
        </AppText>
      </View>
      <View>
        {frequencies.map(frequency => (
          <FrequencyBar key={frequency.label} frequency={frequency} maxCount={maxCount} />
        ))}
      </View>
    </Card>
  );
}

export function FeelingsCard({ period }: { period: MoodPeriod }): ReactElement {
  const { entries, firstDay, lastDay } = period;
  const frequencies = summariseTags(entries).map<Frequency>(({ tag, entryCount, average }) => ({
    label: tag,
    entryCount,
    average,
    color: FIXED_COLORS.brand,
    criteria: { tags: [tag], range: { firstDay, lastDay } },
  }));
  return (
    <FrequencyCard title="Feelings" legend="entries · average mood" frequencies={frequencies} />
  );
}

export function MoodsCard({ period }: { period: MoodPeriod }): ReactElement {
  const { entries, firstDay, lastDay } = period;
  const { tones } = usePalette();
  const frequencies = countMoods(entries)
    .reverse()
    .map<Frequency>(({ mood, entryCount }) => ({
      label: MOOD_LABELS[mood],
      icon: <MoodGlyph mood={mood} />,
      entryCount,
      average: null,
      color: tones[MOOD_ICONS[mood].tone].foreground,
      criteria: { moods: [mood], range: { firstDay, lastDay } },
    }));
  return <FrequencyCard title="Moods" legend="entries" frequencies={frequencies} />;
}
