import { createRandom } from '../dev/samples/random';
import { launchApp, setTimeZone } from './support/app';
import { test } from './support/fixtures';
import { expectStoredModel, WALK_ACTIONS } from './support/walkActions';

const seed = Number(process.env.WALK_SEED ?? 1);
const stepCount = Number(process.env.WALK_STEPS ?? 40);

test.use({ timezoneId: '', contextOptions: { reducedMotion: 'reduce' } });

test(`${stepCount} random actions with seed ${seed} lose no confirmed save`, async ({ page }) => {
  test.setTimeout(30_000 + stepCount * 5000);
  const walk = {
    page,
    random: createRandom(seed),
    failsWrites: false,
    model: { entryTexts: [], activityNames: [], logCount: 0, scores: [] },
  };
  await setTimeZone(page, 'Europe/London');
  await page.clock.setSystemTime('2027-01-07T12:00:00Z');
  await launchApp(page);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const runAction = walk.random.pickItem(WALK_ACTIONS);
    await test.step(`${stepIndex}: ${runAction.name}`, () => runAction(walk, stepIndex));
  }
  await expectStoredModel(walk);
});
