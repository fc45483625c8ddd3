import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { AudioPlayback } from './src/device/AudioPlayback';
import { clipboard } from './src/device/clipboard';
import { connectivity } from './src/device/connectivity';
import { DateTimeField } from './src/device/DateTimeField';
import { createErrorLog } from './src/device/errorLog';
import { exportFiles } from './src/device/exportFiles';
import { haptics } from './src/device/haptics';
import { links } from './src/device/links';
import { locale } from './src/device/locale';
import { mediaAssets } from './src/device/mediaAssets';
import { networkState } from './src/device/networkState';
import { registerBackgroundHandler, reminders } from './src/device/reminders';
import { sharing } from './src/device/sharing';
import { errorLogStorage, storage } from './src/device/storage';

/** @type {import('./src/services/services').Services} */
const services = {
  storage,
  errorReporter: createErrorLog(errorLogStorage),
  locale,
  links,
  clipboard,
  haptics,
  connectivity,
  networkState,
  reminders,
  sharing,
  exportFiles,
  mediaAssets,
  AudioPlayback,
  DateTimeField,
};

function Root() {
  return <App services={services} />;
}

registerBackgroundHandler();
AppRegistry.registerComponent(appName, () => Root);
