import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, BackHandler } from 'react-native';
import { advanceTime, pressButtons } from './support/app';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-fs', () => ({ exists: async () => false }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => 'Video');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;

async function launchFreshInstall() {
  await AsyncStorage.clear();
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime(0);
  await pressButtons('I understand');
}

test('index.js registers the app and the notification handler', () => {
  expect(appName).toBe('Periwinkle');
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test("the app reaches Home with the phone's services", async () => {
  await launchFreshInstall();
  expect(screen.getByText('Good evening')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual(['periwinkle:head']);
});

describe('a changed form asks before it is left by', () => {
  test('Android Back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchFreshInstall();
    await pressButtons('Low');
    await act(async () => addEventListener.mock.lastCall[1]());
    expect(screen.getByText('Leave this entry?')).toBeOnTheScreen();
  });

  test('the iOS back swipe', async () => {
    await launchFreshInstall();
    await pressButtons('Low');
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    await act(async () =>
      nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );
    expect(screen.getByText('Leave this entry?')).toBeOnTheScreen();
  });
});
