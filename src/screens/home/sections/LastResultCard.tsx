import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { formatDayInContext } from '../../../domain/dateFormat';
import { formatScore, type TestResult } from '../../../domain/selfTest';
import { getDayKey } from '../../../domain/time';
import { useToday } from '../../../hooks/useClock';
import { useIsTwoColumn } from '../../../hooks/useLayout';
import { SummaryCard } from './SummaryCard';

export function LastResultCard({ result }: { result: TestResult }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <SummaryCard
      icon="clipboard-check-outline"
      tone="blue"
      title={`Last test: ${formatScore(result)}`}
      subtitle={formatDayInContext(getDayKey(result.takenAt), 'dayMonthLong', today)}
      onPress={() => navigation.navigate('SavedResult', { id: result.id })}
    >
      {useIsTwoColumn() && (
        <Button
          label="Take the test again"
          variant="tonal"
          onPress={() => navigation.navigate('Tabs', { screen: 'Test' })}
        />
      )}
    </SummaryCard>
  );
}
