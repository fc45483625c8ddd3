import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../../src/device/DateTimeField';
import { launchApp, pressButtons } from '../support/app';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function launchAtEditor(settings?) {
  await launchApp({ settings }, { DateTimeField });
  await pressButtons('Low');
}

describe('on iOS', () => {
  test.each([
    ['Done', 'Sat 2 Jan'],
    ['Close', 'Today'],
  ])('after selecting 2 January, "%s" leaves the date at %s', async (buttonName, expected) => {
    await launchAtEditor();
    await pressButtons('Date');
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 0, 2));
    await pressButtons(buttonName);
    expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
      text: expected,
    });
  });

  test("the picker takes the app's theme", async () => {
    await launchAtEditor({ theme: 'dark' });
    await pressButtons('Time');
    expect(screen.UNSAFE_getByType('DateTimePicker').props.themeVariant).toBe('dark');
  });
});

describe('on Android', () => {
  async function openDialog(name) {
    await launchAtEditor();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButtons(name);
    platform.restore();
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('the date dialog ends today', async () => {
    expect(await openDialog('Date')).toMatchObject({
      mode: 'date',
      maximumDate: new Date('2027-01-07T23:59:00Z'),
    });
  });

  test('a dismissed dialog leaves the time unchanged', async () => {
    const { onDismiss } = await openDialog('Time');
    act(() => onDismiss?.());
    expect(screen.getByRole('button', { name: 'Time' })).toHaveAccessibilityValue({
      text: '18:20',
    });
  });

  test('a future time, which the dialog allows, is refused by the form', async () => {
    const { onValueChange } = await openDialog('Time');
    act(() => onValueChange({}, new Date(2027, 0, 7, 23, 0)));
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  });
});
