import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

// The default export has no size cap on Android, and is excluded from iCloud backups.
export const storage: KeyValueStorage = AsyncStorage;
