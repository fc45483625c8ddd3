import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';
import { useServices } from '../services/ServicesContext';

type TaskRunner = (
  task: () => Promise<unknown>,
  options: { operation: string; failureMessage: string },
) => Promise<boolean>;

/** Returns a function that turns a task's rejection into a report, an error toast and `false`. */
export function useTaskRunner(): TaskRunner {
  const { errorReporter } = useServices();
  const { showToast } = useToast();
  return useCallback(
    async (task, { operation, failureMessage }) => {
      try {
        await task();
        return true;
      } catch (error) {
        errorReporter.report(error, { operation });
        showToast({ message: failureMessage, isError: true });
        return false;
      }
    },
    [errorReporter, showToast],
  );
}
