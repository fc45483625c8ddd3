import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Action } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { type ToastOptions, useToast } from '../contexts/ToastContext';
import { useCommit } from './useCommit';
import { useExclusiveTask } from './useExclusiveTask';

export interface LeaveGuard {
  /** Whether a navigation is waiting for the user's confirmation. */
  isConfirming: boolean;
  isCommitting: boolean;
  cancelLeave(): void;
  confirmLeave(): void;
  /** Runs `navigate` without confirmation. */
  leaveRoute(navigate: () => void): void;
  /** Stores `action`. On success, shows `toast` and runs `navigate`, which defaults to Back. */
  commitAndLeave(action: Action, toast: ToastOptions, navigate?: () => void): Promise<void>;
  /** True from a successful commit or a confirmation until the screen unmounts. */
  isLeaving: boolean;
}

/** Intercepts every way out of the current route while `hasUnsavedChanges` is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const commitAction = useCommit();
  const { showToast, dismissMessage } = useToast();
  const { isRunning, runExclusive } = useExclusiveTask();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  // "Entry saved" from an earlier form must not appear to describe this one.
  useEffect(dismissMessage, [dismissMessage]);

  usePreventRemove(hasUnsavedChanges && exit === null, ({ data }) => setBlockedAction(data.action));

  // Navigates after the render that lifts the guard, which would otherwise block this too.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function leaveRoute(navigate: () => void): void {
    setBlockedAction(null);
    setExit(current => current ?? { navigate });
  }

  return {
    isConfirming: blockedAction !== null,
    isCommitting: isRunning,
    isLeaving: exit !== null,
    leaveRoute,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => {
      if (blockedAction) {
        leaveRoute(() => navigation.dispatch(blockedAction));
      }
    },
    commitAndLeave: (action, toast, navigate = navigation.goBack) =>
      runExclusive(async () => {
        if (await commitAction(action)) {
          leaveRoute(() => {
            showToast(toast);
            navigate();
          });
        }
      }),
  };
}
