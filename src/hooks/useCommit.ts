import type { Action } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDatabase } from '../store/DatabaseContext';
import { useTaskRunner } from './useTaskRunner';

const SAVE_FAILED_MESSAGE = "Couldn't save. Please try again.";

/** Returns a function that stores an action and resolves to whether it succeeded. */
export function useCommit(): (action: Action) => Promise<boolean> {
  const database = useDatabase();
  const runTask = useTaskRunner();
  return useCallback(
    action =>
      runTask(() => database.commitAction(action), {
        operation: action.type,
        failureMessage: SAVE_FAILED_MESSAGE,
      }),
    [database, runTask],
  );
}
