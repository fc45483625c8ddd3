import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchApp,
  pressButtons,
  pressControl,
  SAVE_FAILED_TEXT,
} from '../support/app';
import { readStoredState } from '../support/database';
import { createActivity, createLog } from '../support/records';

const walk = createActivity('walk');
const walkLog = createLog(walk, 2, 4);

async function launchAtActivities(activities = [walk], activityLogs = []) {
  const { storage } = await launchApp({ activities, activityLogs });
  await pressButtons('Activities');
  return storage;
}

async function fillLog(moodBefore, moodAfter) {
  await pressButtons('Log walk');
  await pressControl('radio', moodBefore, within(screen.getByLabelText('Mood before')));
  await pressControl('radio', moodAfter, within(screen.getByLabelText('Mood after')));
}

describe('starters', () => {
  test('a double tap adds one activity', async () => {
    const storage = await launchAtActivities([]);
    const chip = screen.getByRole('button', { name: 'Add music' });
    fireEvent.press(chip);
    fireEvent.press(chip);
    await advanceTime(0);
    expect((await readStoredState(storage)).activities).toMatchObject([
      { name: 'music', category: 'creative' },
    ]);
  });

  test('those not yet added stay on offer', async () => {
    await launchAtActivities([createActivity('WALK')]);
    expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(4);
  });
});

test('"Most helpful" sorts by average, with unlogged activities last', async () => {
  const [unlogged, lowering, flat, lifting] = ['a', 'b', 'c', 'd'].map(name =>
    createActivity(name),
  );
  const flatLogs = Array.from({ length: 25 }, (_, index) =>
    createLog(flat, 3, index === 0 ? 2 : 3),
  );
  await launchAtActivities(
    [unlogged, lowering, flat, lifting],
    [createLog(lowering, 4, 2), ...flatLogs, createLog(lifting, 2, 3)],
  );
  const rows = screen.getAllByTestId('activity');
  [/Done 1 time\+1/, /Done 25 times0/, /Done 1 time−2/, /Not logged yet/].forEach(
    (expected, index) => expect(rows[index]).toHaveTextContent(expected),
  );
});

describe('the activity form', () => {
  test('offers to restore an archived activity with the same name', async () => {
    const storage = await launchAtActivities([{ ...walk, archived: true }]);
    await pressButtons('New activity');
    await fillField('Name', ' WALK ');
    expect(screen.getByText('Name already used')).toBeOnTheScreen();
    await pressButtons('Restore walk');
    expect((await readStoredState(storage)).activities).toEqual([walk]);
  });

  test('saves a trimmed change of case to its own name', async () => {
    const storage = await launchAtActivities();
    await pressButtons(/Physical/);
    await fillField('Name', ' Walk ');
    await pressButtons('Save');
    expect((await readStoredState(storage)).activities).toEqual([{ ...walk, name: 'Walk' }]);
  });

  test('asks before leaving with changes', async () => {
    await launchAtActivities();
    await pressButtons('New activity');
    await fillField('Name', 'swim');
    await pressButtons('Go back');
    expect(screen.getByText('Leave this activity?')).toBeOnTheScreen();
  });

  test('keeps its values when the write fails', async () => {
    const storage = await launchAtActivities();
    await pressButtons('New activity');
    await fillField('Name', 'swim');
    storage.failsWrites = true;
    await pressButtons('Save');
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('swim');
  });
});

describe('deleting an activity with logs', () => {
  test.each([
    ['Archive', { activities: [{ ...walk, archived: true }], activityLogs: [walkLog] }],
    ['Delete with logs', { activities: [], activityLogs: [] }],
  ])('"%s" stores the expected records', async (choice, expected) => {
    const storage = await launchAtActivities([walk], [walkLog]);
    await pressButtons(/Physical/, 'Delete', choice);
    expect(await readStoredState(storage)).toMatchObject(expected);
  });

  test('an archived activity can be restored from the folded section', async () => {
    await launchAtActivities([{ ...walk, archived: true }], [walkLog]);
    await pressButtons(/Archived/, 'Restore walk');
    expect(screen.getByRole('button', { name: 'Log walk' })).toBeOnTheScreen();
  });
});

describe('the log sheet', () => {
  test('opens with the tapped activity selected', async () => {
    await launchAtActivities([createActivity('art'), walk]);
    await pressButtons('Log walk');
    expect(screen.getByRole('radio', { name: 'walk' })).toBeChecked();
  });

  test('names each missing mood', async () => {
    await launchAtActivities();
    await pressButtons('Log walk', 'Save');
    expect(screen.getAllByText('Choose a mood to save.')).toHaveLength(2);
  });

  test.each([
    ['Minutes (optional)', '601', /whole number of minutes from 0 to 600/],
    ['Note', 'x'.repeat(1001), /^1 character over the limit/],
  ])('refuses an invalid value in "%s"', async (label, text, message) => {
    const storage = await launchAtActivities();
    await fillLog('Low', 'Good');
    await fillField(label, text);
    await pressButtons('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await readStoredState(storage)).activityLogs).toEqual([]);
  });

  test('asks before closing with changes', async () => {
    await launchAtActivities();
    await fillLog('Low', 'Good');
    await pressButtons('Close');
    expect(screen.getByText('Leave this log?')).toBeOnTheScreen();
  });

  test('stays open when the write fails', async () => {
    const storage = await launchAtActivities();
    await fillLog('Low', 'Good');
    storage.failsWrites = true;
    await pressButtons('Save');
    expect(
      within(screen.getByLabelText('Log activity')).getByText(SAVE_FAILED_TEXT),
    ).toBeOnTheScreen();
  });

  test('corrects a log and keeps its date', async () => {
    const storage = await launchAtActivities([walk], [walkLog]);
    await pressButtons(/Physical/, /5 Jan 2027/);
    await fillField('Minutes (optional)', ' 45 ');
    await pressButtons('Save');
    expect((await readStoredState(storage)).activityLogs).toEqual([
      { ...walkLog, durationMin: 45 },
    ]);
  });

  test('deletes a log after confirmation', async () => {
    const storage = await launchAtActivities([walk], [walkLog]);
    await pressButtons(/Physical/, /5 Jan 2027/, 'Delete', 'Delete');
    expect(await readStoredState(storage)).toMatchObject({ activities: [walk], activityLogs: [] });
  });
});
