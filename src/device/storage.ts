import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services/storage';

// When a read fails on iOS, the library drops the key from its in-memory manifest. It then reports
// the key as absent until the app restarts, and any write makes that permanent.
const droppedKeys = new Set<string>();

/** iOS stores a shorter value inside the manifest instead of in a file. */
const MIN_FILE_VALUE_LENGTH = 1025;

async function getItem(key: string): Promise<string | null> {
  const value = await AsyncStorage.getItem(key).catch(error => {
    if (Platform.OS === 'ios') {
      droppedKeys.add(key);
    }
    throw error;
  });
  if (value === null && droppedKeys.has(key)) {
    throw new Error(`Key "${key}" is unreadable until the app restarts`);
  }
  return value;
}

async function removeItem(key: string): Promise<void> {
  if (droppedKeys.has(key)) {
    // The library deletes a value's file only if its manifest lists one, so this writes one again.
    await AsyncStorage.setItem(key, ' '.repeat(MIN_FILE_VALUE_LENGTH));
  }
  await AsyncStorage.removeItem(key);
  droppedKeys.delete(key);
}

/** The default export has no size cap on Android, and is excluded from iCloud backups. */
export const storage: KeyValueStorage = {
  getItem,
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem,
};

/** A separate database, so that reporting a failed read writes nothing to the diary's manifest. */
export const errorLogStorage: KeyValueStorage = createAsyncStorage('error-log');
