import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { createRequiredContext } from '../services/requiredContext';
import { useServices } from '../services/ServicesContext';
import type { Database } from '../store/persistence/database';
import { updateSettings } from '../store/slices/settings';
import { useToast } from './ToastContext';

interface CrisisCountry {
  /** Null when the device's region applies. */
  countryCode: string | null;
  selectCountry(countryCode: string | null): void;
}

const [Provider, useCrisisCountry] = createRequiredContext<CrisisCountry>('CrisisCountry');
export { useCrisisCountry };

/** Holds the selection outside the store, so that it applies after a failed load or write. */
export function CrisisCountryProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database | null }>): ReactElement {
  const { errorReporter } = useServices();
  const { showToast } = useToast();
  const [selection, setSelection] = useState<{ crisisCountry: string | null }>();

  useEffect(() => {
    if (selection && database) {
      database.commitAction(updateSettings(selection)).catch(error => {
        errorReporter.report(error, { operation: 'saveCrisisCountry' });
        showToast({ message: "Couldn't save your country. It applies for now.", isError: true });
      });
    }
  }, [selection, database, errorReporter, showToast]);

  const countryCode = (selection ?? database?.store.getState().settings)?.crisisCountry ?? null;
  const value = useMemo<CrisisCountry>(
    () => ({ countryCode, selectCountry: crisisCountry => setSelection({ crisisCountry }) }),
    [countryCode],
  );
  return <Provider value={value}>{children}</Provider>;
}
