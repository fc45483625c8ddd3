import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createSeededStorage } from './database';
import { createTestServices } from './services';

export const SAVE_FAILED_TEXT = /^Couldn't save/;
export const TEXT_FIELD_LABEL = "What's on your mind?";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T18:20:00Z') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function emitAppState(status) {
  await act(async () => [...appStateListeners].forEach(listener => listener(status)));
}

export async function renderApp(services) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Returns services whose storage holds `slices`, with the Disclaimer accepted. */
export async function createSeededServices(slices = {}) {
  const settings = { disclaimerAccepted: true, ...slices.settings };
  return createTestServices(await createSeededStorage({ ...slices, settings }));
}

export async function launchApp(slices = {}, serviceOverrides = {}) {
  const services = { ...(await createSeededServices(slices)), ...serviceOverrides };
  await renderApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Presses the last match, which is the one in the topmost screen or dialog. */
export async function pressControl(role, name, scope = screen) {
  fireEvent.press(scope.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function getEntryCards() {
  return screen.queryAllByTestId('diary-entry');
}

export async function openFirstEntry() {
  await pressButtons('Diary');
  fireEvent.press(getEntryCards()[0]);
  await advanceTime(0);
}
