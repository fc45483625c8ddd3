import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  fillTextBox,
  getButton,
  getEntryCards,
  getEntryTextBox,
  getRow,
  getText,
  openRow,
  pressButton,
  pressDialogButton,
  restartApp,
  selectLogMoods,
  selectTab,
  setStorageFault,
  setTimeZone,
  startEntry,
  takeTest,
} from './app';

// Each action starts and ends on a tab, and updates `walk.model` only for a confirmed save.

const MOODS = ['Very low', 'Low', 'Okay', 'Good', 'Great'];
const TEXTS = ['plain', '我的一天', 'مرحبا', '😀 "quoted" \\', 'two\nlines', 'long '.repeat(900)];
const TIME_ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'America/Santiago',
];

/** The step index makes each text unique, so that a search finds exactly one entry. */
function createText({ random }, stepIndex) {
  return `[${stepIndex}] ${random.pickItem(TEXTS)}`;
}

/** Waits for the result of a submitted form, and leaves the form if the write failed. */
async function settleForm({ page, failsWrites }, closeLabel = 'Go back', leaveLabel = 'Discard') {
  if (failsWrites) {
    await expect(getText(page, /^Couldn't save/)).toBeVisible();
    await pressButton(page, closeLabel);
    await pressDialogButton(page, leaveLabel);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return !failsWrites;
}

async function openEntry(page, text) {
  await selectTab(page, 'Diary');
  await fillTextBox(page, 'Search entries', text.split(' ')[0]);
  await expect(getEntryCards(page)).toHaveCount(1);
  await getEntryCards(page).click();
  await expect(getEntryTextBox(page)).toHaveValue(text);
}

async function addEntry(walk, stepIndex) {
  const text = createText(walk, stepIndex);
  await startEntry(walk.page, walk.random.pickItem(MOODS), text);
  if (!walk.failsWrites && walk.random.pickInteger(0, 2) === 0) {
    await expect(getText(walk.page, /^Draft kept/)).toBeVisible();
    await restartApp(walk.page);
    await openRow(walk.page, 'Continue draft');
  }
  await pressButton(walk.page, 'Save');
  if (await settleForm(walk)) {
    walk.model.entryTexts.push(text);
  }
}

async function editOrDeleteEntry(walk, stepIndex) {
  const { page, random, model } = walk;
  if (model.entryTexts.length === 0) {
    return;
  }
  const index = random.pickInteger(0, model.entryTexts.length - 1);
  const text = createText(walk, stepIndex);
  const operation = random.pickItem(['edit', 'edit', 'delete', 'deleteAndUndo']);
  await openEntry(page, model.entryTexts[index]);
  await getEntryTextBox(page).fill(text);
  if (operation === 'edit') {
    await pressButton(page, 'Save');
  } else {
    await getButton(page, 'Delete').press('Enter');
    await pressDialogButton(page, 'Delete');
  }
  if (!(await settleForm(walk))) {
    return;
  }
  if (operation === 'edit') {
    model.entryTexts[index] = text;
  } else if (operation === 'delete') {
    model.entryTexts.splice(index, 1);
  } else {
    await pressButton(page, 'Undo');
    await expect(getText(page, 'Entry restored')).toBeVisible();
  }
}

async function addActivity(walk, stepIndex) {
  const name = `activity ${stepIndex}`;
  await selectTab(walk.page, 'Activities');
  await pressButton(walk.page, 'New activity');
  await fillTextBox(walk.page, 'Name', name);
  await pressButton(walk.page, 'Save');
  if (await settleForm(walk)) {
    walk.model.activityNames.push(name);
  }
}

async function logActivity(walk) {
  const { page, random, model } = walk;
  if (model.activityNames.length === 0) {
    return;
  }
  await selectTab(page, 'Activities');
  await getRow(page, 'Log activity').first().click();
  await selectLogMoods(page, random.pickItem(MOODS), random.pickItem(MOODS));
  await pressButton(page, 'Save');
  if (await settleForm(walk, 'Close')) {
    model.logCount += 1;
  }
}

async function saveTestResult(walk) {
  const answers = Array.from({ length: 9 }, () => walk.random.pickInteger(0, 3));
  await takeTest(walk.page, answers);
  await pressButton(walk.page, 'Save result');
  if (!walk.failsWrites) {
    await expect(getText(walk.page, 'PHQ-9 scores over time')).toBeVisible();
    await walk.page.goBack();
  }
  if (await settleForm(walk, 'Go back', 'Leave test')) {
    walk.model.scores.push(answers.reduce((sum, answer) => sum + answer));
  }
}

async function viewTrends({ page, random }) {
  await selectTab(page, 'Home');
  await pressButton(page, /Last 14 days/);
  await selectTab(page, random.pickItem(['7 days', '90 days', 'Year']));
  await pressButton(page, 'Go back');
}

async function toggleWriteFailures(walk) {
  walk.failsWrites = walk.random.pickInteger(0, 2) === 0;
  await setStorageFault(walk.page, 'write', walk.failsWrites);
}

async function moveClock({ page, random }) {
  const minuteOffset = random.pickInteger(-300_000, 300_000);
  await page.clock.setSystemTime(Date.parse('2027-01-07T12:00:00Z') + minuteOffset * 60_000);
}

async function changeTimeZone({ page, random }) {
  await setTimeZone(page, random.pickItem(TIME_ZONES));
}

/** Restarts the app and compares its export with the model. */
export async function expectStoredModel({ page, model }) {
  await restartApp(page);
  await pressButton(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openRow(page, 'Export data'),
  ]);
  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect({
    entryTexts: data.diaryEntries.map(entry => entry.text).sort(),
    activityNames: data.activities.map(activity => activity.name),
    logCount: data.activityLogs.length,
    scores: data.testResults.map(result => result.score),
  }).toEqual({ ...model, entryTexts: [...model.entryTexts].sort() });
  expect(data).toMatchObject({ drafts: [], skippedRecords: [] });
  await pressButton(page, 'Go back');
}

export const WALK_ACTIONS = [
  addEntry,
  addEntry,
  editOrDeleteEntry,
  editOrDeleteEntry,
  addActivity,
  logActivity,
  saveTestResult,
  viewTrends,
  toggleWriteFailures,
  toggleWriteFailures,
  moveClock,
  changeTimeZone,
  expectStoredModel,
];
