import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MoodChart } from '../../../components/charts/MoodChart';
import type { TonedIcon } from '../../../components/common/IconDisc';
import { MOOD_ICONS } from '../../../components/mood/moodIcons';
import { MOOD_LABELS } from '../../../domain/mood';
import { formatAverage } from '../../../domain/numbers';
import { useRecentMoods } from '../../../hooks/useRecentMoods';
import { SummaryCard } from './SummaryCard';

const DAY_COUNT = 14;
const UNLOGGED_ICON: TonedIcon = { icon: 'calendar-today-outline', tone: 'accent' };

export function TodayCard(): ReactElement {
  const navigation = useNavigation();
  const period = useRecentMoods(DAY_COUNT);
  const latestMood = period.days.at(-1)?.entries[0]?.mood;
  const averageText = period.average === null ? '' : ` · average ${formatAverage(period.average)}`;
  const openTrends = (): void => navigation.navigate('Trends');

  return (
    <SummaryCard
      {...(latestMood ? MOOD_ICONS[latestMood] : UNLOGGED_ICON)}
      title={latestMood ? `Today: ${MOOD_LABELS[latestMood]}` : 'Your recent moods'}
      subtitle={`Last ${DAY_COUNT} days${averageText}`}
      onPress={openTrends}
    >
      <MoodChart
        period={period}
        height={64}
        isSparkline
        overlay={
          <Pressable
            role="button"
            aria-label="Trends"
            onPress={openTrends}
            style={StyleSheet.absoluteFill}
          />
        }
      />
    </SummaryCard>
  );
}
