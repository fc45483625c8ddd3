import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { type Database, openDatabase } from '../store/persistence/database';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; database: Database };

/** Opens the database on mount. The returned function retries, and resolves to its success. */
export function useDatabaseLoader(): [LoadState, () => Promise<boolean>] {
  const { storage, errorReporter } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  const loadDatabase = useCallback(async () => {
    try {
      setState({ status: 'ready', database: await openDatabase(storage, errorReporter) });
      return true;
    } catch (error) {
      errorReporter.report(error, { operation: 'load' });
      setState({ status: 'failed', error });
      return false;
    }
  }, [storage, errorReporter]);

  useEffect(() => {
    loadDatabase();
  }, [loadDatabase]);

  return [state, loadDatabase];
}
