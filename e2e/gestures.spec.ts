import type { Locator, Page } from '@playwright/test';
import { createResult } from '../test/support/records';
import {
  getText,
  launchApp,
  openRow,
  pressButton,
  pressDialogButton,
  selectTab,
  takeTest,
} from './support/app';
import { expect, test } from './support/fixtures';

/** Presses in the centre of `target` and moves, without releasing. */
async function startDrag(page: Page, target: Locator, deltaX: number, deltaY = 0) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
}

test('swiping a result deletes it after confirmation', async ({ page }) => {
  await launchApp(page, { testResults: [createResult(12), createResult(6, '2026-12-20')] });
  await selectTab(page, 'Test');
  await openRow(page, 'Test history');
  await startDrag(page, page.getByTestId('test-result').first(), -150);
  await page.mouse.up();
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, /of 27, /)).toHaveText(['12 of 27, moderate']);
});

test('browser Back from any question asks before leaving the test', async ({ page }) => {
  await launchApp(page);
  await takeTest(page, [1, 1, 1]);
  await page.goBack();
  await pressDialogButton(page, 'Keep going');
  await expect(getText(page, 'Question 4 of 9')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Get help');
  await startDrag(page, getText(page, 'You can talk to someone'), 0, 200);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('the quote card', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await openRow(page, 'Quotes');
  });

  test('follows the pointer', async ({ page }) => {
    const card = page.getByTestId('quote-card');
    await startDrag(page, card, -120);
    await expect.poll(async () => (await card.boundingBox()).x).toBeLessThan(-50);
  });

  for (const [direction, deltaX, oppositeButton] of [
    ['left', -150, 'Previous quote'],
    ['right', 150, 'Next quote'],
  ]) {
    test(`moves by one on a swipe to the ${direction}`, async ({ page }) => {
      const text = page.getByTestId('quote-text');
      const firstQuote = await text.textContent();
      await startDrag(page, page.getByTestId('quote-card'), deltaX);
      await page.mouse.up();
      await expect(text).not.toHaveText(firstQuote);
      await pressButton(page, oppositeButton);
      await expect(text).toHaveText(firstQuote);
    });
  }

  test('shows a different quote on a tap', async ({ page }) => {
    const firstQuote = await page.getByTestId('quote-text').textContent();
    await page.getByTestId('quote-card').click();
    await expect(page.getByTestId('quote-text')).not.toHaveText(firstQuote);
  });
});
