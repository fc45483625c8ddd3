import { createTaskQueue } from '../domain/taskQueue';
import type { ErrorReporter } from '../services/errorReporter';
import type { KeyValueStorage } from '../services/storage';

export const ERROR_LOG_KEY = 'periwinkle:error-log';
const MAX_REPORT_COUNT = 100;

/** Keeps the latest reports as JSON Lines, so that appending never has to parse the log. */
export function createErrorLog(storage: KeyValueStorage): ErrorReporter {
  const enqueueTask = createTaskQueue();

  async function appendLine(line: string): Promise<void> {
    const lines = (await storage.getItem(ERROR_LOG_KEY))?.split('\n') ?? [];
    await storage.setItem(ERROR_LOG_KEY, [...lines, line].slice(-MAX_REPORT_COUNT).join('\n'));
  }

  return {
    report: (error, context) => {
      // The message and stack are omitted, because parser messages quote their input.
      const errorName = error instanceof Error ? error.name : typeof error;
      const line = JSON.stringify({ reportedAt: new Date().toISOString(), errorName, ...context });
      // A failure to write the log has nowhere else to be reported.
      enqueueTask(() => appendLine(line)).catch(() => undefined);
    },
    clearReports: () => enqueueTask(() => storage.removeItem(ERROR_LOG_KEY)),
  };
}
