import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { findById } from '../../../domain/collections';
import { formatDay } from '../../../domain/dateFormat';
import { getDayKey } from '../../../domain/time';
import { useAppSelector } from '../../../store/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { ResultDetails } from './ResultDetails';

export function SavedResultScreen({ route }: ScreenProps<'SavedResult'>): ReactElement {
  const result = useAppSelector(state => findById(state.testResults, route.params.id));
  const subtitle = result && formatDay(getDayKey(result.takenAt), 'dayMonthYear');
  return (
    <Screen header={{ title: 'Your result', subtitle }}>
      {result && <ResultDetails result={result} />}
    </Screen>
  );
}
