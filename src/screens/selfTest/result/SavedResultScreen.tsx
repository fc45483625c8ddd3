import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { findById } from '../../../domain/collections';
import { formatResultDate } from '../../../domain/selfTest';
import { useAppSelector } from '../../../store/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { ResultDetails } from './ResultDetails';

export function SavedResultScreen({ route }: ScreenProps<'SavedResult'>): ReactElement {
  const result = useAppSelector(state => findById(state.testResults, route.params.id));
  const subtitle = result && formatResultDate(result);
  return (
    <Screen header={{ title: 'Your result', subtitle }}>
      {result && <ResultDetails result={result} />}
    </Screen>
  );
}
