import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { AudioPlayback } from '../src/device/AudioPlayback';
import { createErrorLog } from '../src/device/errorLog';
import { locale } from '../src/device/locale';
import { networkState } from '../src/device/networkState';
import type { Services } from '../src/services/services';
import { loadFonts, mediaAssets, preloadMediaAssets } from './assets';
import { suppressClicksAfterDrag } from './dragClicks';
import { restoreLaunchAppearance } from './launchAppearance';
import { linking } from './linking';
import { confineFocusToActiveScreen } from './screenFocus';
import { seedEmptyStorage } from './seeding';
import { clipboard, createLinks, exportFiles, sharing } from './standIns/browserServices';
import { DateTimeField } from './standIns/DateTimeField';
import { createReminders } from './standIns/reminders';

const switches = new URLSearchParams(window.location.search);
const storage = createAsyncStorage('periwinkle');

const services: Services = {
  storage,
  errorReporter: createErrorLog(storage),
  locale,
  links: createLinks({ hasMailApp: switches.get('mail') !== 'none' }),
  clipboard,
  haptics: { playSelectionFeedback: () => navigator.vibrate?.(5) },
  connectivity: { isOnline: async () => navigator.onLine },
  networkState,
  reminders: createReminders({ isPermissionGranted: switches.get('notifications') !== 'denied' }),
  sharing,
  exportFiles,
  mediaAssets,
  AudioPlayback,
  DateTimeField,
};

enableScreens();
confineFocusToActiveScreen();
suppressClicksAfterDrag();
restoreLaunchAppearance();
await Promise.all([loadFonts(), seedEmptyStorage(storage, switches.get('sample'))]);
createRoot(document.getElementById('root')!).render(<App services={services} linking={linking} />);
setTimeout(preloadMediaAssets, 0);
