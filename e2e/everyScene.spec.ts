import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openScene, SCENES } from './support/scenes';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function findSmallTargets() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const selector = ['input', 'textarea', ...roles.map(role => `[role="${role}"]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter(element => element.checkVisibility())
    .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map(element => element.ariaLabel ?? element.textContent);
}

test.use({ viewport: { width: 320, height: 900 }, contextOptions: { reducedMotion: 'reduce' } });

// Opening a scene is the slow part, so each one is opened once for all of its checks.
for (const scene of SCENES) {
  test(scene.name, async ({ page, baseURL }) => {
    const requestOrigins = new Set();
    page.on('request', request => requestOrigins.add(new URL(request.url()).origin));
    await openScene(page, scene);
    await page.mouse.move(0, 0);

    for (const colorScheme of ['light', 'dark']) {
      await test.step(`meets WCAG 2.2 AA in the ${colorScheme} theme`, async () => {
        await page.emulateMedia({ colorScheme });
        // Polls, because ripples and colour transitions alter the contrast for a moment.
        await expect.poll(() => findAxeViolations(page), { timeout: 20_000 }).toEqual([]);
      });
    }
    await test.step('has no touch target under 44 dp', async () => {
      expect(await page.evaluate(findSmallTargets)).toEqual([]);
    });
    await test.step('sends no request outside the app', async () => {
      expect([...requestOrigins]).toEqual([baseURL]);
    });
  });
}
