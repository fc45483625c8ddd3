import { createEntry } from '../test/support/records';
import {
  fillTextBox,
  getButton,
  getEntryCards,
  getEntryTextBox,
  getRow,
  getText,
  launchApp,
  openRow,
  pressButton,
  pressDialogButton,
  restartApp,
  selectRadio,
  selectTab,
  startEntry,
  toggleCheckbox,
} from './support/app';
import { expect, test } from './support/fixtures';

test('no URL gets past the Disclaimer', async ({ page }) => {
  await page.goto('/Settings');
  await expect(getButton(page, 'I understand')).toBeVisible();
});

test('a draft restores mood, tags, text and time after a reload', async ({ page }) => {
  const text = 'Ten chars '.repeat(30);
  await launchApp(page);
  await startEntry(page, 'Low', text);
  await toggleCheckbox(page, 'lonely');
  await page.getByLabel('Date', { exact: true }).fill('2024-03-10');
  await page.getByLabel('Time', { exact: true }).fill('04:15');
  await expect(getText(page, /^Draft kept/)).toBeVisible();

  await restartApp(page);
  await openRow(page, 'Continue draft');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Low');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('lonely');
  await expect(getEntryTextBox(page)).toHaveValue(text);
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2024-03-10');
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('04:15');
});

test('saving right after typing leaves one entry and no draft', async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
  await startEntry(page, 'Okay', 'Quick note');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Entry saved')).toBeVisible();
  await page.clock.runFor(2000);
  await restartApp(page);
  await expect(getText(page, '1 entry')).toBeVisible();
  await expect(getRow(page, 'Continue draft')).toHaveCount(0);
});

test('browser Back asks each time before leaving a changed form', async ({ page }) => {
  await launchApp(page);
  await startEntry(page, 'Low', 'Not finished');
  await page.goBack();
  await pressDialogButton(page, 'Keep editing');
  await expect(getEntryTextBox(page)).toHaveValue('Not finished');
  await page.goBack();
  await pressDialogButton(page, 'Discard');
  await expect(getButton(page, 'Write your first entry')).toBeVisible();
});

test('Arabic after two empty lines shows right to left', async ({ page }) => {
  await launchApp(page, { diaryEntries: [createEntry({ text: '\n\nمرحبا' })] });
  await selectTab(page, 'Diary');
  await expect(getText(page, 'مرحبا')).toHaveCSS('direction', 'rtl');
});

test('markup in an entry stays text in a search result', async ({ page }) => {
  await launchApp(page, { diaryEntries: [createEntry({ text: '<b>**bold**</b>' })] });
  await selectTab(page, 'Diary');
  await fillTextBox(page, 'Search entries', '<B>*');
  await expect(page.getByTestId('search-match')).toHaveText('<b>*');
});

test('opening the filters leaves the matches in view', async ({ page }) => {
  await launchApp(page, {}, '?sample=months');
  await selectTab(page, 'Diary');
  await pressButton(page, 'Filters');
  await expect(getEntryCards(page).first()).toBeInViewport({ ratio: 1 });
});

test.describe('after scrolling far down the list', () => {
  test.beforeEach(async ({ page }) => {
    const diaryEntries = Array.from({ length: 200 }, (_, index) =>
      createEntry({ text: `Entry ${index}`, createdAt: '2024-03-10T09:00:00Z' }),
    );
    await launchApp(page, { diaryEntries });
    await selectTab(page, 'Diary');
    await getEntryCards(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      expect(await getText(page, 'Entry 150').count()).toBe(1);
    }).toPass({ intervals: [100] });
  });

  test('saving an edit returns to the same position', async ({ page }) => {
    await getText(page, 'Entry 150').click();
    await getEntryTextBox(page).fill('Edited');
    await expect(getText(page, /^Draft kept/)).toBeVisible();
    await pressButton(page, 'Save');
    await expect(getEntryCards(page).filter({ hasText: 'Edited' })).toBeInViewport();
  });

  test('saving a new entry returns to the top', async ({ page }) => {
    await pressButton(page, 'New entry');
    await selectRadio(page, 'Great');
    await pressButton(page, 'Save');
    await expect(getEntryCards(page).filter({ hasText: 'Great' })).toBeInViewport();
  });
});

test('ten years of entries render only a few screens of cards', async ({ page }) => {
  await launchApp(page, {}, '?sample=decade');
  await selectTab(page, 'Diary');
  await expect(getText(page, '11,000 entries')).toBeVisible();
  expect(await getEntryCards(page).count()).toBeLessThan(40);
});
