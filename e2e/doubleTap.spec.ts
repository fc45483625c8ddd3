import type { Locator, Page } from '@playwright/test';
import { getButton, getText, launchApp, selectRadio, startEntry, takeTest } from './support/app';
import { expect, test } from './support/fixtures';

/** Pauses the page's clock, so that the taps are 150 ms apart however slow the machine is. */
async function tapTwice(page: Page, target: Locator) {
  await target.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(500);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
});

test('on "Get help" leaves the help open', async ({ page }) => {
  await tapTwice(page, getButton(page, 'Get help'));
  await expect(getButton(page, 'Call 116 123')).toBeVisible();
});

test('on the last "Next" stays on the result', async ({ page }) => {
  await takeTest(page, Array(8).fill(3));
  await selectRadio(page, 'Not at all');
  await tapTwice(page, getButton(page, 'Next'));
  await expect(getButton(page, 'Save result')).toBeVisible();
});

test('on an answer to question 9 starts no call', async ({ page }) => {
  await takeTest(page, Array(8).fill(0));
  await tapTwice(page, page.getByRole('radio', { name: 'Nearly every day' }));
  await expect(getText(page, 'Get help now')).toBeInViewport();
  expect(await getText(page, /was copied/).count()).toBe(0);
});

test('on "Save" stays on the diary', async ({ page }) => {
  await startEntry(page, 'Low', 'Once');
  await tapTwice(page, getButton(page, 'Save'));
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Diary');
});
