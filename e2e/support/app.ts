import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds a tile or row, whose name starts with its title. */
export function getRow(scope: Scope, title: string) {
  return getButton(scope, new RegExp(`^${title}`));
}

/** Screens beneath the current one stay in the DOM, so this keeps only what the user can see. */
export function getText(page: Page, text: string | RegExp) {
  const exposed = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(exposed).filter({ visible: true });
}

export function getEntryCards(page: Page) {
  return page.getByTestId('diary-entry');
}

export function getEntryTextBox(page: Page) {
  return page.getByRole('textbox', { name: "What's on your mind?" });
}

export async function pressButton(scope: Scope, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await pressButton(page.getByRole('dialog').last(), name);
}

export async function openRow(page: Page, title: string) {
  await getRow(page, title).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectRadio(scope: Scope, name: string) {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function toggleCheckbox(page: Page, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function fillTextBox(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function waitForHome(page: Page) {
  await expect(getButton(page, 'Settings')).toBeVisible();
}

/** Opens Home with the Disclaimer accepted and the given slices stored. */
export async function launchApp(page: Page, slices = {}, search = '') {
  const seed = { ...slices, settings: { disclaimerAccepted: true, ...slices.settings } };
  await page.addInitScript(devSeed => Object.assign(window, { devSeed }), seed);
  await page.goto(`/${search}`);
  await waitForHome(page);
}

export async function restartApp(page: Page) {
  await page.reload();
  await waitForHome(page);
}

export async function setStorageFault(page: Page, operation: 'read' | 'write', isFailing: boolean) {
  await page.evaluate(
    ([key, value]) => sessionStorage.setItem(key, value),
    [operation, isFailing ? 'fail' : ''],
  );
}

export async function startEntry(page: Page, mood: string, text: string) {
  await selectTab(page, 'Diary');
  await pressButton(page, 'New entry');
  await selectRadio(page, mood);
  await getEntryTextBox(page).fill(text);
}

const ANSWER_LABELS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];

async function answerQuestions(page: Page, answers: number[]) {
  for (const answer of answers) {
    await selectRadio(page, ANSWER_LABELS[answer]);
    await pressButton(page, 'Next');
  }
}

export async function takeTest(page: Page, answers: number[]) {
  await selectTab(page, 'Test');
  await pressButton(page, 'Start the test');
  await answerQuestions(page, answers);
}

export async function selectLogMoods(page: Page, before: string, after: string) {
  await selectRadio(page.getByRole('radiogroup', { name: 'Mood before' }), before);
  await selectRadio(page.getByRole('radiogroup', { name: 'Mood after' }), after);
}

const cdpSessions = new WeakMap();

/** Changes the zone of a running page. The test must clear the `timezoneId` option. */
export async function setTimeZone(page: Page, timezoneId: string) {
  if (!cdpSessions.has(page)) {
    cdpSessions.set(page, await page.context().newCDPSession(page));
  }
  await cdpSessions.get(page).send('Emulation.setTimezoneOverride', { timezoneId });
}
