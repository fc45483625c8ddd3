import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../src/device/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test("plays the selection effect without overriding the system's setting", () => {
  haptics.playSelectionFeedback();
  expect(trigger.mock.calls).toEqual([['selection']]);
});
