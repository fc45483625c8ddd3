import { expect, type Page } from '@playwright/test';
import {
  fillTextBox,
  getButton,
  getEntryCards,
  getEntryTextBox,
  getText,
  launchApp,
  pressDialogButton,
  restartApp,
  selectLogMoods,
  selectRadio,
  setStorageFault,
  startEntry,
  takeTest,
  toggleCheckbox,
} from './app';

/** A string presses the button or tab whose name starts with it. */
type Step = string | ((page: Page) => Promise<unknown>);

interface Scene {
  name: string;
  data: 'none' | 'empty' | 'months';
  steps: Step[];
}

const SAMPLE_TEXT = 'Woke at four again. I did get up and make tea, which is more than yesterday.';
const FIRST_EIGHT_ANSWERS = [2, 2, 1, 2, 1, 2, 1, 1];

async function writeDraft(page: Page) {
  await startEntry(page, 'Low', SAMPLE_TEXT);
  await toggleCheckbox(page, 'anxious');
  await toggleCheckbox(page, 'tired');
  await expect(getText(page, 'Draft kept on this device')).toBeVisible();
}

async function failLoad(page: Page) {
  await setStorageFault(page, 'read', true);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
}

async function applyFilters(page: Page) {
  await toggleCheckbox(page, 'Low');
  await toggleCheckbox(page, 'tired');
  await toggleCheckbox(page, 'anxious');
}

const openFirstEntry: Step = page => getEntryCards(page).first().click();
const confirmDelete: Step = page => pressDialogButton(page, 'Delete');
const finishTest: Step = page => takeTest(page, [...FIRST_EIGHT_ANSWERS, 0]);

const EMPTY_SCENES: Record<string, Step[]> = {
  'home-empty': [],
  'help-sheet': ['Get help'],
  'help-country': ['Get help', 'Change country'],
  recovery: [failLoad],
  'diary-empty': ['Diary'],
  'editor-empty': ['Diary', 'New entry', 'Save'],
  'editor-filled': [writeDraft],
  'editor-reflection': ['Reflect', page => selectRadio(page, 'Very low')],
  'editor-too-long': ['Okay', page => getEntryTextBox(page).fill(SAMPLE_TEXT.repeat(66)), 'Save'],
  'editor-leave-dialog': ['Low', 'Go back'],
  'editor-save-failed': [page => setStorageFault(page, 'write', true), 'Low', 'Save'],
  'draft-banner': [writeDraft, restartApp],
  'draft-dialog': [writeDraft, restartApp, 'Good'],
  'trends-empty': ['Your recent moods'],
  'test-intro-empty': ['Self-test'],
  'test-question': [page => takeTest(page, [1, 1, 1]), page => selectRadio(page, 'Several days')],
  'test-question-9': [
    page => takeTest(page, FIRST_EIGHT_ANSWERS),
    page => selectRadio(page, 'Several days'),
  ],
  'test-leave-dialog': [page => takeTest(page, [1]), 'Go back'],
  'test-history-empty': ['Self-test', 'Test history'],
  'activities-empty': ['Activities'],
  'activity-new': ['Activities', 'New activity', 'Save'],
  explore: ['Explore'],
  thought: ['Thought of the Day'],
  quotes: ['Quotes'],
  'quotes-favourites-empty': ['Quotes', 'Favourites'],
  media: ['Media', 'Add to favourites: Slow breathing'],
  'media-videos': ['Media', 'Videos'],
  'media-favourites-empty': ['Media', 'Favourites'],
  'audio-player': ['Media', 'Rain on the window'],
  article: ['Media', 'A kinder inner voice'],
  'image-viewer': [
    'Media',
    'Images',
    page => page.getByRole('main').getByRole('button').first().click(),
  ],
  resources: ['Resources'],
  'resource-getting-help': ['Resources', 'Getting help'],
  'resource-symptoms': ['Resources', 'Symptoms'],
  settings: ['Settings'],
  'settings-permission-hint': ['Settings', page => page.getByRole('switch').click()],
  'settings-delete-dialog': ['Settings', 'Delete all data'],
  'settings-disclaimer': ['Settings', 'Disclaimer'],
  about: ['Settings', 'About'],
};

const FULL_SCENES: Record<string, Step[]> = {
  home: [],
  diary: ['Diary'],
  'diary-filters': ['Diary', 'Filters', applyFilters],
  'diary-search': ['Diary', page => fillTextBox(page, 'Search entries', 'cafe')],
  'diary-no-match': ['Diary', page => fillTextBox(page, 'Search entries', 'zebra')],
  'diary-undo': ['Diary', openFirstEntry, 'Delete', confirmDelete],
  'editor-existing': ['Diary', openFirstEntry],
  'editor-delete-dialog': ['Diary', openFirstEntry, 'Delete'],
  trends: ['Trends'],
  'trends-week': ['Trends', '7 days', 'Show a day'],
  'trends-90-days': ['Trends', '90 days'],
  'trends-year': ['Trends', 'Year'],
  'test-intro': ['Self-test'],
  'test-result': [finishTest],
  'test-result-leave-dialog': [finishTest, 'Go back'],
  'test-result-saved': ['Last test', 'Your answers'],
  'test-history': ['Self-test', 'Test history'],
  'test-delete-dialog': ['Self-test', 'Test history', 'Delete result'],
  activities: ['Activities'],
  'activities-archived': ['Activities', 'music', 'Delete', 'Archive', 'Archived'],
  'activity-edit': ['Activities', 'walk'],
  'activity-delete-dialog': ['Activities', 'walk', 'Delete'],
  'log-sheet': ['Activities', 'Log walk', page => selectLogMoods(page, 'Low', 'Good')],
  'log-edit': [
    'Activities',
    'walk',
    page => page.getByTestId('activity-log').first().getByRole('button').click(),
  ],
};

/** Every screen, sheet and dialog, for the screenshots and the whole-app checks. */
export const SCENES: Scene[] = [
  { name: 'disclaimer', data: 'none', steps: [] },
  ...Object.entries(EMPTY_SCENES).map(([name, steps]) => ({ name, data: 'empty', steps })),
  ...Object.entries(FULL_SCENES).map(([name, steps]) => ({ name, data: 'months', steps })),
];

async function runStep(page: Page, step: Step) {
  if (typeof step === 'function') {
    await step(page);
    return;
  }
  const name = new RegExp(`^${step}`);
  await page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first().click();
}

export async function openScene(page: Page, { data, steps }: Scene) {
  if (data === 'none') {
    await page.goto('/');
    await expect(getButton(page, 'I understand')).toBeVisible();
  } else {
    await launchApp(page, {}, data === 'months' ? '?sample=months' : '?notifications=denied');
  }
  for (const step of steps) {
    await runStep(page, step);
  }
}
