import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import quotes from '../src/content/quotes.json';
import { getButton, getText, launchApp, openRow, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test('at midnight in summer the old thought heads the previous seven', async ({ page }) => {
  await page.clock.install({ time: '2027-07-01T23:59:00+01:00' });
  await launchApp(page);
  await openRow(page, 'Thought of the Day');
  const thought = page.getByTestId('thought-text').last();
  const oldText = await thought.textContent();
  await page.clock.fastForward('02:00');
  await expect(thought).not.toHaveText(oldText);
  await expect(page.getByTestId('previous-thought').first()).toHaveText(
    `Thursday 1 July${oldText}`,
  );
});

test('every quote fits a small phone together with its buttons', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page);
  await openRow(page, 'Quotes');
  const nextButton = getButton(page, 'Next quote');
  for (let index = 0; index < quotes.length; index += 1) {
    const { y, height } = await nextButton.boundingBox();
    expect(y + height).toBeLessThanOrEqual(568);
    await nextButton.dispatchEvent('click');
  }
});

test('videos follow changes of the network state', async ({ page, context }) => {
  await launchApp(page);
  await openRow(page, 'Media');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(getText(page, /Needs internet$/)).toHaveCount(7);
  await context.setOffline(false);
  await expect(getText(page, /Needs internet$/)).toHaveCount(0);
});

test('the export downloads as a dated JSON file', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-07T12:00:00Z');
  await launchApp(page, {}, '?sample=months');
  await pressButton(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openRow(page, 'Export data'),
  ]);
  expect(download.suggestedFilename()).toBe('periwinkle-2027-01-07.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).diaryEntries).toHaveLength(96);
});

test('with ?mail=none, Feedback copies the address', async ({ page }) => {
  await launchApp(page, {}, '?mail=none');
  await pressButton(page, 'Settings');
  await openRow(page, 'Feedback');
  await expect(page.getByRole('alert')).toContainText('was copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('@');
});

test.describe('audio', () => {
  function readCurrentTime(page: Page) {
    return page.locator('video').evaluate(element => element.currentTime);
  }

  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await openRow(page, 'Media');
    await openRow(page, 'Slow breathing');
  });

  test('plays and pauses', async ({ page }) => {
    await pressButton(page, 'Play');
    await expect.poll(() => readCurrentTime(page)).toBeGreaterThan(0.3);
    await pressButton(page, 'Pause');
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
  });

  test('skips by 15 seconds', async ({ page }) => {
    await pressButton(page, 'Forward 15 seconds');
    await pressButton(page, 'Forward 15 seconds');
    await pressButton(page, 'Back 15 seconds');
    await expect.poll(() => readCurrentTime(page)).toBeCloseTo(15, 0);
  });

  test('seeks to the middle on a press in the middle of the bar', async ({ page }) => {
    await expect(getButton(page, 'Forward 15 seconds')).toBeEnabled();
    await page.getByRole('slider').click();
    const duration = await page.locator('video').evaluate(element => element.duration);
    await expect.poll(async () => (await readCurrentTime(page)) / duration).toBeCloseTo(0.5, 1);
  });

  test('pauses and rewinds at the end', async ({ page }) => {
    await pressButton(page, 'Play');
    await expect.poll(() => readCurrentTime(page)).toBeGreaterThan(0);
    await page.locator('video').evaluate(element => (element.currentTime = element.duration - 0.5));
    await expect(getButton(page, 'Play')).toBeVisible();
    await expect(page.getByTestId('playback-position')).toHaveText('0:00');
  });

  test('stops on leaving', async ({ page }) => {
    await pressButton(page, 'Play');
    await expect.poll(() => readCurrentTime(page)).toBeGreaterThan(0);
    const video = await page.locator('video').elementHandle();
    await pressButton(page, 'Go back');
    await expect.poll(() => video.evaluate(element => element.paused)).toBe(true);
  });
});
