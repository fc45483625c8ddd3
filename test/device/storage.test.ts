import AsyncStorage from '@react-native-async-storage/async-storage';
import { errorLogStorage, storage } from '../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

async function failOneRead(key) {
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Failed to read storage file.'));
  await storage.getItem(key).catch(() => {});
}

test.each(['getItem', 'setItem', 'removeItem'])('a native error in %s rejects', async method => {
  jest.spyOn(AsyncStorage, method).mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await expect(storage[method](method, 'value')).rejects.toThrow('SQLITE_IOERR');
});

test('a key that iOS dropped after a failed read is not reported as absent', async () => {
  await failOneRead('dropped');
  await expect(storage.getItem('dropped')).rejects.toThrow('unreadable');
});

test('a key that is readable again after a failed read returns its value', async () => {
  await storage.setItem('recovered', 'value');
  await failOneRead('recovered');
  expect(await storage.getItem('recovered')).toBe('value');
});

test('a dropped key is absent once it is removed', async () => {
  await failOneRead('removed');
  await storage.removeItem('removed');
  expect(await storage.getItem('removed')).toBeNull();
});

test("the error log does not write to the diary's database", async () => {
  await errorLogStorage.setItem('log', 'report');
  expect(await AsyncStorage.getAllKeys()).not.toContain('log');
});
