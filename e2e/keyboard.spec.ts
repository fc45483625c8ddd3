import type { Locator, Page } from '@playwright/test';
import { createActivity } from '../test/support/records';
import {
  getButton,
  getEntryCards,
  getEntryTextBox,
  getText,
  launchApp,
  pressButton,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 40;

async function tabToControl(page: Page, control: Locator) {
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

async function activateControl(page: Page, control: Locator) {
  await tabToControl(page, control);
  await page.keyboard.press('Space');
}

test('an entry can be written with the keyboard alone', async ({ page }) => {
  await launchApp(page);
  await activateControl(page, page.getByRole('tab', { name: 'Diary' }));
  await activateControl(page, getButton(page, 'New entry'));
  await activateControl(page, page.getByRole('radio', { name: 'Good' }));
  await activateControl(page, page.getByRole('checkbox', { name: 'calm' }));
  await tabToControl(page, getEntryTextBox(page));
  await page.keyboard.type('No mouse');
  await activateControl(page, getButton(page, 'Save'));
  await expect(getEntryCards(page)).toHaveText([/Good.*No mouse.*calm/]);
});

test('the days of the chart can be stepped through', async ({ page }) => {
  await launchApp(page, {}, '?sample=months');
  await pressButton(page, 'Trends');
  await activateControl(page, getButton(page, 'Show a day on the chart'));
  await expect(getButton(page, 'Next day')).toBeDisabled();
  await activateControl(page, getButton(page, 'Previous day'));
  await expect(getButton(page, 'Next day')).toBeEnabled();
});

test('Tab never reaches a hidden screen', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Diary');
  await expect(getText(page, 'Write your first entry')).toBeVisible();
  for (let count = 0; count < 12; count += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});

for (const openerName of ['Get help', 'Log walk']) {
  test.describe(`the sheet opened by "${openerName}"`, () => {
    test.beforeEach(async ({ page }) => {
      await launchApp(page, { activities: [createActivity('walk')] });
      await selectTab(page, 'Activities');
      await activateControl(page, getButton(page, openerName));
    });

    test('takes the focus', async ({ page }) => {
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    });

    test('keeps Tab away from the screen beneath', async ({ page }) => {
      for (let count = 0; count < 25; count += 1) {
        await page.keyboard.press('Tab');
        expect(await page.locator('button:focus:not([role="dialog"] *)').count()).toBe(0);
      }
    });

    test('returns the focus when it closes', async ({ page }) => {
      await activateControl(page, getButton(page, 'Close'));
      await expect(getButton(page, openerName)).toBeFocused();
    });
  });
}
