import { TextInput, View } from 'react-native';
import { toDayKey, toLocalDate } from '../../src/domain/time';
import { createErrorRecorder } from './database';

function DateTimeField({ mode, label, value, valueText, onChange }) {
  const parseInput = text =>
    mode === 'date' ? toLocalDate(text) : toLocalDate(toDayKey(value), text);
  return (
    <TextInput
      aria-label={label}
      value={valueText}
      onChangeText={text => onChange(parseInput(text))}
    />
  );
}

function AudioPlayback({ ref: _ref, ...props }) {
  return <View testID="audio-playback" {...props} />;
}

function createReminders() {
  const reminders = {
    isGranted: true,
    scheduledDate: null,
    requestPermission: async () => reminders.isGranted,
    hasPermission: async () => reminders.isGranted,
    scheduleReminder: jest.fn(async firstDate => {
      reminders.scheduledDate = firstDate;
    }),
    cancelReminder: jest.fn(async () => {
      reminders.scheduledDate = null;
    }),
  };
  return reminders;
}

function createExportFiles() {
  const files = new Map();
  return {
    files,
    writeFile: jest.fn(async (fileName, contents) => {
      files.set(fileName, contents);
      return `file:///${fileName}`;
    }),
    removeFiles: async () => files.clear(),
  };
}

export function createLocale(country, timeZone, is24Hour = true) {
  return {
    getCountry: () => country,
    getTimeZone: () => timeZone,
    uses24HourClock: () => is24Hour,
  };
}

export function createTestServices(storage) {
  return {
    storage,
    errorReporter: createErrorRecorder(),
    locale: createLocale('GB', 'Europe/London'),
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn() },
    haptics: { playSelectionFeedback: jest.fn() },
    connectivity: { isOnline: jest.fn(async () => true) },
    networkState: { addListener: () => () => {} },
    reminders: createReminders(),
    sharing: { shareText: jest.fn(async () => {}), shareJsonFile: jest.fn(async () => {}) },
    exportFiles: createExportFiles(),
    mediaAssets: { getSource: path => ({ uri: path }) },
    AudioPlayback,
    DateTimeField,
  };
}
