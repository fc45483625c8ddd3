import { useCallback, useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores the call while an earlier task is running, as on a double tap. */
  runExclusive(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second call that arrives before the next render.
  const isLocked = useRef(false);

  const runExclusive = useCallback<ExclusiveTask['runExclusive']>(async task => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }, []);
  return { isRunning, runExclusive };
}
