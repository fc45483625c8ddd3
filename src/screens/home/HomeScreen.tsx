import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Logo } from '../../components/common/Brand';
import { Card } from '../../components/common/Card';
import { Grid } from '../../components/common/Grid';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ContentTiles } from '../../components/content/ContentTiles';
import { ThoughtCard } from '../../components/content/ThoughtCard';
import { DraftBanner } from '../../components/diary/DraftBanner';
import { MoodButtons } from '../../components/mood/MoodFaces';
import { Screen } from '../../components/screen/Screen';
import { formatDay, formatGreeting } from '../../domain/dateFormat';
import { useCurrentHour, useToday } from '../../hooks/useClock';
import { selectResultsNewestFirst, useAppSelector } from '../../store/selectors';
import { LastResultCard } from './sections/LastResultCard';
import { RecordTiles } from './sections/RecordTiles';
import { SkippedRecordsNotice } from './sections/SkippedRecordsNotice';
import { TodayCard } from './sections/TodayCard';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const [lastResult] = useAppSelector(selectResultsNewestFirst);
  const header = {
    title: formatGreeting(useCurrentHour()),
    subtitle: formatDay(useToday(), 'weekdayLong'),
    icon: <Logo size={40} isRound />,
    action: (
      <IconButton
        icon="cog-outline"
        label="Settings"
        tone="neutral"
        onPress={() => navigation.navigate('Settings')}
      />
    ),
  };

  return (
    <Screen header={header} contentWidth="wide">
      <SkippedRecordsNotice />
      <DraftBanner />
      <Grid>
        <ThoughtCard />
        <Card title="How do you feel?" style={layoutStyles.grow}>
          <MoodButtons onPress={mood => navigation.navigate('DiaryEdit', { mood })} />
        </Card>
      </Grid>
      <Grid columnCount={lastResult ? undefined : 1}>
        <TodayCard />
        {lastResult && <LastResultCard result={lastResult} />}
      </Grid>
      <RecordTiles />
      <ContentTiles />
    </Screen>
  );
}
