import { type ReactElement, useCallback, useState } from 'react';
import type { ListRenderItem } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DeleteDialog } from '../../../components/common/ConfirmDialogs';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListScreen } from '../../../components/screen/Screen';
import { formatResultCount, formatResultDate, type TestResult } from '../../../domain/selfTest';
import { useCommit } from '../../../hooks/useCommit';
import { selectResultsNewestFirst, useAppSelector } from '../../../store/selectors';
import { deleteResult } from '../../../store/slices/testResults';
import type { ScreenProps } from '../../../types/navigation';
import { ResultRow } from './ResultRow';
import { ScoreChart } from './ScoreChart';

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>): ReactElement {
  const commitAction = useCommit();
  const results = useAppSelector(selectResultsNewestFirst);
  const [resultToDelete, setResultToDelete] = useState<TestResult | null>(null);
  const hasResults = results.length > 0;
  const renderResult = useCallback<ListRenderItem<TestResult>>(
    ({ item }) => <ResultRow result={item} onDelete={setResultToDelete} />,
    [],
  );

  const chartCard = (
    <Card title="PHQ-9 scores over time">
      <ScoreChart resultsNewestFirst={results} />
    </Card>
  );
  const emptyState = (
    <EmptyState
      icon="clipboard-check-outline"
      tone="blue"
      title="No results yet"
      message="Take the test when you feel ready. Results that you save will appear here."
    >
      <Button label="Start the test" onPress={() => navigation.replace('TestQuestions')} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={{
        title: 'Test history',
        subtitle: hasResults ? formatResultCount(results.length) : undefined,
      }}
      list={{
        data: results,
        renderItem: renderResult,
        initialNumToRender: 6,
        ListHeaderComponent: hasResults ? chartCard : null,
        ListEmptyComponent: emptyState,
      }}
    >
      {resultToDelete && (
        <DeleteDialog
          title="Delete this result?"
          message={`The result from ${formatResultDate(resultToDelete)} will be removed for good.`}
          onDelete={() => commitAction(deleteResult(resultToDelete.id))}
          onClose={() => setResultToDelete(null)}
        />
      )}
    </ListScreen>
  );
}
