import type { Action, Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { SkippedRecord } from '../../domain/skippedRecord';
import { createTaskQueue } from '../../domain/taskQueue';
import type { ErrorReporter } from '../../services/errorReporter';
import type { KeyValueStorage } from '../../services/storage';
import { INITIAL_STATE, replaceState, type RootState } from '../rootReducer';
import { CorruptDataError } from './errors';
import { migrateSlices, MIGRATION_PLAN, type MigrationPlan } from './migrations';
import { PagedStorage } from './pagedStorage';
import { createPersistedStore } from './persistedStore';
import { validateData } from './validation';

export interface Database {
  /** For reading. A change that bypasses `commitAction` is not durable. */
  store: Store<RootState>;
  /** How many records failed validation during this load. */
  newlySkippedCount: number;
  /** Dispatches `action` and stores the result. On failure, restores the state and rejects. */
  commitAction(action: Action): Promise<void>;
  /** Resolves to the stored state once every queued commit has settled. */
  readCommittedState(): Promise<RootState>;
  /** Resets the state and removes it from storage. After success, every commit rejects. */
  eraseRecords(): Promise<void>;
}

/** Loads, migrates and validates the stored data. On failure it rejects and writes nothing. */
export async function openDatabase(
  storage: KeyValueStorage,
  errorReporter: ErrorReporter,
  migrationPlan: MigrationPlan = MIGRATION_PLAN,
): Promise<Database> {
  const pagedStorage = new PagedStorage(storage);
  let newlySkipped: SkippedRecord[] = [];
  const { store, flushSlices, purgeStorage } = await createPersistedStore(
    pagedStorage,
    async data => {
      const validated = validateData({
        ...data,
        slices: migrateSlices(data.slices, migrationPlan),
      });
      newlySkipped = validated.newlySkipped;
      return validated.state;
    },
  );

  const enqueueTask = createTaskQueue();
  let committedState = await flushSlices();
  let isErased = false;

  async function applyAction(action: Action): Promise<void> {
    if (isErased) {
      throw new Error(`Cannot commit "${action.type}" to an erased database`);
    }
    store.dispatch(action);
    const nextState = await flushSlices();
    if (shallowEqual(nextState, committedState)) {
      return;
    }
    try {
      await pagedStorage.saveSlices(nextState);
      committedState = nextState;
    } catch (error) {
      store.dispatch(replaceState(committedState));
      // The rejected write may have been applied, so the stored head is rolled back as well.
      await pagedStorage.saveSlices(committedState);
      throw error;
    }
  }

  if (newlySkipped.length > 0) {
    for (const { kind, id } of newlySkipped) {
      const error = new CorruptDataError(`A record of kind "${kind}" failed validation`);
      errorReporter.report(error, { operation: 'validate', kind, id });
    }
    // Storing the move now keeps the next launch from reporting the same records.
    await pagedStorage
      .saveSlices(committedState)
      .catch(error => errorReporter.report(error, { operation: 'saveSkippedRecords' }));
  }

  return {
    store,
    newlySkippedCount: newlySkipped.length,
    commitAction: action => enqueueTask(() => applyAction(action)),
    readCommittedState: () => enqueueTask(async () => committedState),
    eraseRecords: () =>
      enqueueTask(async () => {
        await applyAction(replaceState(INITIAL_STATE));
        await purgeStorage();
        isErased = true;
      }),
  };
}
