import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from '../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

test.each(['getItem', 'setItem', 'removeItem'])('a native error in %s rejects', async method => {
  AsyncStorage[method].mockRejectedValue(new Error('SQLITE_IOERR'));
  await expect(storage[method]('key', 'value')).rejects.toThrow('SQLITE_IOERR');
});
