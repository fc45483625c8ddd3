import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../src/types/navigation';

/**
 * Connects the browser's Back button to the navigator. Every route shares one URL, so a reload
 * keeps the switches and starts at Home, as a restart does on a phone.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  getPathFromState: () => `/${window.location.search}`,
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
