import type { LinkingOptions } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/components/common/ThemeProvider';
import { CrisisCountryProvider } from './src/contexts/CrisisCountryContext';
import { EraseAllProvider } from './src/contexts/EraseAllContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { useDatabaseLoader } from './src/hooks/useDatabaseLoader';
import { LoadedApp } from './src/navigation/LoadedApp';
import { LoadingScreen } from './src/screens/recovery/LoadingScreen';
import { LoadFailureScreen } from './src/screens/recovery/RecoveryScreens';
import type { Services } from './src/services/services';
import { ServicesProvider, useServices } from './src/services/ServicesContext';
import { eraseAllData } from './src/store/eraseAllData';
import type { StackParams } from './src/types/navigation';

interface Props {
  services: Services;
  linking?: LinkingOptions<StackParams>;
}

function AppInstance({
  linking,
  onErased,
}: Pick<Props, 'linking'> & { onErased(): void }): ReactElement {
  const services = useServices();
  const [load, retryLoad] = useDatabaseLoader();
  const database = load.status === 'ready' ? load.database : null;

  const eraseAll = useCallback(async () => {
    await eraseAllData(services, database);
    onErased();
  }, [services, database, onErased]);

  return (
    <ToastProvider>
      <CrisisCountryProvider database={database}>
        <EraseAllProvider value={eraseAll}>
          {database ? (
            <LoadedApp database={database} linking={linking} />
          ) : (
            <ThemeProvider>
              {load.status === 'failed' ? (
                <LoadFailureScreen error={load.error} onRetry={retryLoad} />
              ) : (
                <LoadingScreen />
              )}
            </ThemeProvider>
          )}
        </EraseAllProvider>
      </CrisisCountryProvider>
    </ToastProvider>
  );
}

export function App({ services, linking }: Props): ReactElement {
  // A new key after erasing discards all in-memory state: filters, toasts and navigation history.
  const [instanceKey, setInstanceKey] = useState(0);
  const restartInstance = useCallback(() => setInstanceKey(key => key + 1), []);

  return (
    <ServicesProvider value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppInstance key={instanceKey} linking={linking} onErased={restartInstance} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
