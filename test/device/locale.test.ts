import { getTimeZone } from 'react-native-localize';
import { locale } from '../../src/device/locale';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('reads the time zone on each call, so that it follows travel', () => {
  getTimeZone.mockReturnValueOnce('Asia/Tokyo').mockReturnValueOnce('America/Los_Angeles');
  expect([locale.getTimeZone(), locale.getTimeZone()]).toEqual([
    'Asia/Tokyo',
    'America/Los_Angeles',
  ]);
});
