import type { Page } from '@playwright/test';
import { createEntriesByDay } from '../test/support/records';
import {
  getButton,
  getEntryCards,
  getText,
  launchApp,
  pressButton,
  restartApp,
  selectTab,
  setTimeZone,
  startEntry,
} from './support/app';
import { expect, test } from './support/fixtures';

const PLOT_MARGIN = 9;

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Mood chart/ });
}

/** Converts the dots of the diary's 30-day chart back to days and moods. */
async function readDots(page: Page) {
  const path = await getChart(page).getByTestId('chart-dots').getAttribute('d');
  const { width, height } = await getChart(page).boundingBox();
  return [...path.matchAll(/M([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({
    daysAgo: 29 - Math.round(((x - PLOT_MARGIN) / (width - 2 * PLOT_MARGIN)) * 29),
    mood: 5 - ((y - PLOT_MARGIN) / (height - 2 * PLOT_MARGIN)) * 4,
  }));
}

async function launchAtDiary(page: Page, now: string, diaryEntries) {
  await page.clock.setSystemTime(now);
  await launchApp(page, { diaryEntries });
  await selectTab(page, 'Diary');
}

const MONDAY_AND_WEDNESDAY = createEntriesByDay({ '2027-01-04': [1, 1, 4], '2027-01-06': [5] });

test('an empty day is a gap between two dots', async ({ page }) => {
  await launchAtDiary(page, '2027-01-07T12:00:00Z', MONDAY_AND_WEDNESDAY);
  expect(await readDots(page)).toEqual([
    { daysAgo: 3, mood: 2 },
    { daysAgo: 1, mood: 5 },
  ]);
  await expect(getChart(page).getByTestId('chart-line')).not.toHaveAttribute('d', /[LC]/);
});

test('touching the chart shows a day and leads to its entries', async ({ page }) => {
  await launchAtDiary(page, '2027-01-07T12:00:00Z', MONDAY_AND_WEDNESDAY);
  await pressButton(page, 'Trends');
  await selectTab(page, '7 days');
  // The centre of the chart is 4 January.
  await pressButton(page, 'Show a day on the chart');
  await pressButton(page, /^Mon 4 Jan Average 2\.0 · 3 entries/);
  await expect(getText(page, '3 of 4 entries')).toBeVisible();
});

test.describe('across time zones', () => {
  test.use({ timezoneId: '' });

  test('four days around the clock change in Berlin are four adjacent points', async ({ page }) => {
    await setTimeZone(page, 'Europe/Berlin');
    await launchAtDiary(page, '2026-10-27T12:00:00+01:00', [
      ...createEntriesByDay({ '2026-10-24': [2], '2026-10-25': [3] }, '+02:00'),
      ...createEntriesByDay({ '2026-10-26': [4], '2026-10-27': [5] }, '+01:00'),
    ]);
    expect((await readDots(page)).map(dot => dot.daysAgo)).toEqual([3, 2, 1, 0]);
  });

  test('an entry saved in Tokyo keeps its day and time in Los Angeles', async ({ page }) => {
    await setTimeZone(page, 'Asia/Tokyo');
    await launchAtDiary(
      page,
      '2027-03-10T08:00:00+09:00',
      createEntriesByDay({ '2027-03-05': [1] }, '+09:00'),
    );
    await startEntry(page, 'Good', 'Tokyo');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'New entry')).toBeVisible();

    await setTimeZone(page, 'America/Los_Angeles');
    await page.clock.setSystemTime('2027-03-11T09:00:00-08:00');
    await restartApp(page);
    await selectTab(page, 'Diary');
    expect(await page.evaluate(() => new Date().getHours())).toBe(9);
    await expect(getEntryCards(page).first()).toContainText('Wed 10 Mar · 08:00');
    expect((await readDots(page)).at(-1)).toEqual({ daysAgo: 1, mood: 4 });
  });
});
