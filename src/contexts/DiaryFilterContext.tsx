import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { type DiaryFilter, EMPTY_FILTER } from '../domain/diary/filter';
import { createRequiredContext } from '../services/requiredContext';

interface FilterState {
  filter: DiaryFilter;
  /** Increments on each `resetFilter`, which tells the list to scroll to its top. */
  resetCount: number;
}

interface FilterActions {
  updateFilter(changes: Partial<DiaryFilter>): void;
  /** Clears every criterion, then applies `criteria`. */
  resetFilter(criteria: Partial<DiaryFilter>): void;
}

const [StateProvider, useDiaryFilter] = createRequiredContext<FilterState>('FilterState');
const [ActionsProvider, useDiaryFilterActions] =
  createRequiredContext<FilterActions>('FilterActions');
export { useDiaryFilter, useDiaryFilterActions };

export function DiaryFilterProvider({ children }: PropsWithChildren): ReactElement {
  const [state, setState] = useState<FilterState>({ filter: EMPTY_FILTER, resetCount: 0 });
  const actions = useMemo<FilterActions>(
    () => ({
      updateFilter: changes =>
        setState(current => ({ ...current, filter: { ...current.filter, ...changes } })),
      resetFilter: criteria =>
        setState(current => ({
          filter: { ...EMPTY_FILTER, ...criteria },
          resetCount: current.resetCount + 1,
        })),
    }),
    [],
  );
  return (
    <ActionsProvider value={actions}>
      <StateProvider value={state}>{children}</StateProvider>
    </ActionsProvider>
  );
}
