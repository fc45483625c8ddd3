import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Grid } from '../../../components/common/Grid';
import { ModuleTile } from '../../../components/common/ModuleTile';
import { type ActivitySummary, findMostHelpful } from '../../../domain/activities/helpfulness';
import { formatEntryCount } from '../../../domain/diary/entry';
import { formatCount } from '../../../domain/numbers';
import { formatResultCount } from '../../../domain/selfTest';
import { selectActivitySummaries, useAppSelector } from '../../../store/selectors';

function describeActivities(summaries: readonly ActivitySummary[]): string {
  const mostHelpful = findMostHelpful(summaries);
  if (mostHelpful) {
    return `Most helpful: ${mostHelpful.name}`;
  }
  const activeCount = summaries.filter(({ activity }) => !activity.archived).length;
  return activeCount === 0
    ? 'No activities yet'
    : formatCount(activeCount, 'activity', 'activities');
}

/** The tiles of the three modules that hold the user's own records. */
export function RecordTiles(): ReactElement {
  const navigation = useNavigation();
  const entryCount = useAppSelector(state => state.diaryEntries.length);
  const resultCount = useAppSelector(state => state.testResults.length);
  const summaries = useAppSelector(selectActivitySummaries);
  const activitiesText = useMemo(() => describeActivities(summaries), [summaries]);

  return (
    <>
      <Grid columnCount={1}>
        <ModuleTile
          icon="notebook-outline"
          tone="accent"
          title="Diary"
          subtitle={entryCount === 0 ? 'No entries yet' : formatEntryCount(entryCount)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Diary' })}
        />
      </Grid>
      <Grid>
        <ModuleTile
          icon="clipboard-check-outline"
          tone="blue"
          title="Self-test"
          subtitle={formatResultCount(resultCount)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Test' })}
        />
        <ModuleTile
          icon="sprout-outline"
          tone="green"
          title="Activities"
          subtitle={activitiesText}
          onPress={() => navigation.navigate('Tabs', { screen: 'Activities' })}
        />
      </Grid>
    </>
  );
}
