import { createActivity, createEntry } from '../test/support/records';
import {
  fillTextBox,
  getButton,
  getEntryCards,
  getRow,
  getText,
  launchApp,
  openRow,
  pressButton,
  pressDialogButton,
  restartApp,
  selectLogMoods,
  selectRadio,
  selectTab,
  startEntry,
  takeTest,
  toggleCheckbox,
} from './support/app';
import { expect, test } from './support/fixtures';

test('1. a fresh install shows only the Disclaimer, then an empty Home', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, /does not replace professional medical advice/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await pressButton(page, 'I understand');
  await expect(page.getByTestId('thought-text')).not.toBeEmpty();
  await expect(getText(page, /^No \w+ yet$/)).toHaveText([
    'No entries yet',
    'No results yet',
    'No activities yet',
  ]);
});

test('2. a new entry is listed and survives a restart', async ({ page }) => {
  const expected = [/Low.*A slow day.*tired/];
  await launchApp(page);
  await startEntry(page, 'Low', 'A slow day');
  await toggleCheckbox(page, 'tired');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'New entry')).toBeVisible();
  await expect(getEntryCards(page)).toHaveText(expected);
  await restartApp(page);
  await selectTab(page, 'Diary');
  await expect(getEntryCards(page)).toHaveText(expected);
});

test('3. editing and then deleting an entry updates the list', async ({ page }) => {
  await launchApp(page, { diaryEntries: [createEntry({ mood: 2 })] });
  await selectTab(page, 'Diary');
  await getEntryCards(page).click();
  await selectRadio(page, 'Good');
  await pressButton(page, 'Save');
  await expect(getEntryCards(page)).toContainText('Good');
  await getEntryCards(page).click();
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(getButton(page, 'Write your first entry')).toBeVisible();
});

test('4. answering 1 throughout scores 9, mild, with the help card', async ({ page }) => {
  await launchApp(page);
  await takeTest(page, Array(9).fill(1));
  await expect(getText(page, /^9 of 27/)).toBeVisible();
  await expect(getText(page, 'Mild')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Get help now' })).toBeVisible();
  await pressButton(page, 'Save result');
  await expect(page.getByTestId('test-result')).toHaveText([/9 of 27, mild/]);
});

test('5. a test that is left after three questions saves nothing', async ({ page }) => {
  await launchApp(page);
  await takeTest(page, [2, 2, 2]);
  await pressButton(page, 'Go back');
  await pressDialogButton(page, 'Leave test');
  await openRow(page, 'Test history');
  await expect(getText(page, 'No results yet')).toBeVisible();
});

test('6. logging "walk" from 2 to 4 shows one time and +2', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Activities');
  await pressButton(page, 'Add walk');
  await pressButton(page, 'Log walk');
  await selectLogMoods(page, 'Low', 'Good');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'walk')).toHaveAccessibleName('walk Physical · Done 1 time +2');
});

test('7. "Walk" is refused when "walk" exists', async ({ page }) => {
  await launchApp(page, { activities: [createActivity('walk')] });
  await selectTab(page, 'Activities');
  await pressButton(page, 'New activity');
  await fillTextBox(page, 'Name', 'Walk');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Name already used')).toBeVisible();
  await restartApp(page);
  await expect(getText(page, '1 activity')).toBeVisible();
});

test('8. offline, bundled media opens and videos need internet', async ({ page, context }) => {
  await launchApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await openRow(page, 'Media');
  await expect(getText(page, /Needs internet$/)).toHaveCount(7);

  await openRow(page, 'Slow breathing');
  await pressButton(page, 'Play');
  await expect(page.getByTestId('playback-position')).not.toHaveText('0:00');
  await pressButton(page, 'Go back');

  await openRow(page, 'A kinder inner voice');
  await expect(getText(page, 'One small thing to try')).toBeVisible();
  await pressButton(page, 'Go back');

  await selectTab(page, 'Images');
  await page.getByRole('main').getByRole('button').first().click();
  await expect(page.getByRole('img').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('9. the thought is the same all day and differs the next day', async ({ page }) => {
  async function readThoughtAt(time: string) {
    await page.clock.setSystemTime(time);
    await restartApp(page);
    await openRow(page, 'Thought of the Day');
    return page.getByTestId('thought-text').last().textContent();
  }

  await launchApp(page);
  const morningThought = await readThoughtAt('2027-01-07T00:05:00Z');
  expect(await readThoughtAt('2027-01-07T23:50:00Z')).toBe(morningThought);
  expect(await readThoughtAt('2027-01-08T00:05:00Z')).not.toBe(morningThought);
});

test('10. a favourite quote is listed until it is removed', async ({ page }) => {
  await launchApp(page);
  await openRow(page, 'Quotes');
  const quoteText = await page.getByTestId('quote-text').textContent();
  await pressButton(page, 'Add to favourites');
  await selectTab(page, 'Favourites');
  await expect(page.getByTestId('favourite-quote')).toContainText(quoteText);
  await pressButton(page, /^Remove from favourites/);
  await expect(getText(page, 'No favourites yet')).toBeVisible();
});

test('11. a denied permission turns the reminder off and shows the hint', async ({ page }) => {
  await launchApp(page, {}, '?notifications=denied');
  await pressButton(page, 'Settings');
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await reminderSwitch.click();
  await expect(getText(page, /^Notifications are turned off/)).toBeVisible();
  await expect(reminderSwitch).not.toBeChecked();
});

test('12. Delete all empties every list and shows the Disclaimer', async ({ page }) => {
  await launchApp(page, {}, '?sample=months');
  await pressButton(page, 'Settings');
  await openRow(page, 'Delete all data');
  await fillTextBox(page, 'Type DELETE', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect(getButton(page, 'I understand')).toBeVisible();

  await page.goBack();
  await expect(getButton(page, 'I understand')).toBeVisible();
  await page.reload();
  await pressButton(page, 'I understand');
  await expect(getText(page, /^No \w+ yet$/)).toHaveCount(3);
  await expect(getRow(page, 'Quotes')).not.toContainText('favourite');
});
