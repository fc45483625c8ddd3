import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../src/device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies the text unchanged', () => {
  clipboard.copyText('0800 111 0 111');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('0800 111 0 111');
});
