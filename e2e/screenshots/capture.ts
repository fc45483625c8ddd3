import { test } from '../support/fixtures';
import { openScene, SCENES } from '../support/scenes';

/** The browser build has no font scale, so this multiplies each text style as it is rendered. */
function scaleText(scale) {
  const scaledElements = new WeakSet();
  function scaleNewElements() {
    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    const measurements = elements
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      scaledElements.add(element);
      if (!fontFamily.includes('MaterialDesignIcons')) {
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** Scrolls the topmost scrollable element by most of its height. Returns whether it moved. */
function scrollOnePage() {
  const scope = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
  const scroller = [...scope.querySelectorAll('div')].find(
    element =>
      element.clientHeight > 0 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!scroller) {
    return false;
  }
  const startOffset = scroller.scrollTop;
  scroller.scrollTop += scroller.clientHeight * 0.9;
  return scroller.scrollTop > startOffset + 16;
}

const MAX_PAGE_COUNT = 3;

for (const scene of SCENES) {
  test(scene.name, async ({ page }, { project }) => {
    if (project.metadata.textScale !== 1) {
      await page.addInitScript(scaleText, project.metadata.textScale);
    }
    await openScene(page, scene);
    await page.mouse.move(0, 0);
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
      // Lets press ripples fade and images decode.
      await page.waitForTimeout(600);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${scene.name}-${pageNumber}.png`,
      });
      if (!(await page.evaluate(scrollOnePage))) {
        break;
      }
    }
  });
}
