import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButtons,
  restartApp,
  SAVE_FAILED_TEXT,
  TEXT_FIELD_LABEL,
} from '../support/app';
import { createLocale } from '../support/services';

function launchAtDisclaimer(serviceOverrides?) {
  return launchApp({ settings: { disclaimerAccepted: false } }, serviceOverrides);
}

function getCountryCaptions() {
  return screen.queryAllByText(/^Numbers for/).map(caption => caption.props.children);
}

async function selectCountry(name) {
  await pressButtons('Change country');
  await fillField('Search countries', name);
  await pressButtons(name);
}

test('the Disclaimer stays when accepting it cannot be stored', async () => {
  const { storage } = await launchAtDisclaimer();
  storage.failsWrites = true;
  await pressButtons('I understand');
  expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test("the time zone's country is shown before the device's", async () => {
  await launchAtDisclaimer({ locale: createLocale('US', 'Asia/Kolkata') });
  expect(getCountryCaptions()).toEqual(['Numbers for India', 'Numbers for the United States']);
});

test('an unlisted region gets advice and no number', async () => {
  await launchAtDisclaimer({ locale: createLocale('AF', 'Asia/Kabul') });
  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /\d/ })).toBeNull();
});

test('a country selected before accepting is the only one after a restart', async () => {
  const services = await launchAtDisclaimer({ locale: createLocale('US', 'Asia/Kolkata') });
  await selectCountry('Ireland');
  await restartApp(services);
  expect(getCountryCaptions()).toEqual(['Numbers for Ireland']);
});

test('a selected country applies when storage fails', async () => {
  const { storage } = await launchAtDisclaimer();
  storage.failsWrites = true;
  await selectCountry('Ireland');
  expect(getCountryCaptions()).toEqual(['Numbers for Ireland']);
});

test.each([
  ['Call 116 123', 'tel:116123'],
  ['Text SHOUT to 85258', 'sms:85258&body=SHOUT'],
  [/call 999/, 'tel:999'],
])('%s opens %s', async (name, url) => {
  const { links } = await launchAtDisclaimer();
  await pressButtons(name);
  expect(links.openUrl).toHaveBeenCalledWith(url);
});

test('a device that cannot dial copies the number and says so', async () => {
  const { links, clipboard } = await launchAtDisclaimer();
  links.openUrl.mockRejectedValue(new Error('No handler'));
  await pressButtons('Call 116 123');
  expect(clipboard.copyText).toHaveBeenCalledWith('116 123');
  expect(screen.getByText(/116 123 was copied/)).toBeOnTheScreen();
});

test('opening help from the editor keeps the typed text', async () => {
  await launchApp();
  await pressButtons('Very low');
  await fillField(TEXT_FIELD_LABEL, 'Half a sentence');
  await pressButtons(/Talk to someone/);
  expect(screen.getByText('Get help now')).toBeOnTheScreen();
  await pressButtons('Close');
  expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue('Half a sentence');
});
