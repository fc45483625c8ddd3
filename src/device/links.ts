import { Linking } from 'react-native';
import type { Links } from '../services/services';

// `canOpenURL` is false for undeclared schemes, so it must never guard a crisis number.
export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
