import NetInfo from '@react-native-community/netinfo';
import { networkState } from '../../src/device/networkState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability probe is disabled on import', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkState.addListener(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
