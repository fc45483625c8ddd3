import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from '../components/common/ThemeProvider';
import { DiaryFilterProvider } from '../contexts/DiaryFilterContext';
import { ReminderProvider } from '../contexts/ReminderContext';
import { useReminderController } from '../hooks/useReminderController';
import { CrashScreen } from '../screens/recovery/RecoveryScreens';
import { useServices } from '../services/ServicesContext';
import { DatabaseProvider } from '../store/DatabaseContext';
import type { Database } from '../store/persistence/database';
import { useAppSelector } from '../store/selectors';
import { useAppTheme } from '../theme/ThemeContext';
import type { StackParams } from '../types/navigation';
import { RootStack } from './RootStack';

interface LinkingProps {
  linking: LinkingOptions<StackParams> | undefined;
}

function Navigation({ linking }: LinkingProps): ReactElement {
  return (
    <NavigationContainer
      theme={useAppTheme().navigation}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}

function StoreConsumers({ linking }: LinkingProps): ReactElement {
  const { errorReporter, exportFiles } = useServices();
  const themePreference = useAppSelector(state => state.settings.theme);
  const reminderController = useReminderController();

  // A share target may read the export after the share sheet closes, so it is removed at launch.
  useEffect(() => {
    exportFiles
      .removeFiles()
      .catch(error => errorReporter.report(error, { operation: 'removeExportFiles' }));
  }, [exportFiles, errorReporter]);

  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => errorReporter.report(error, { operation: 'render' })}
      >
        <ReminderProvider value={reminderController}>
          <DiaryFilterProvider>
            <Navigation linking={linking} />
          </DiaryFilterProvider>
        </ReminderProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** The part of the app that needs the stored data. */
export function LoadedApp({
  database,
  linking,
}: LinkingProps & { database: Database }): ReactElement {
  return (
    <DatabaseProvider value={database}>
      <StoreProvider store={database.store}>
        <StoreConsumers linking={linking} />
      </StoreProvider>
    </DatabaseProvider>
  );
}
