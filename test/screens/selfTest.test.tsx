import { screen } from '@testing-library/react-native';
import { PHQ9_ANSWERS } from '../../src/content/phq9';
import { scoreAnswers } from '../../src/domain/selfTest';
import { launchApp, pressButtons, pressControl, SAVE_FAILED_TEXT } from '../support/app';
import { readStoredState } from '../support/database';
import { createAnswers, createResult } from '../support/records';

async function launchAndAnswer(answers) {
  const services = await launchApp();
  await pressButtons('Test');
  await pressButtons('Start the test');
  for (const answer of answers) {
    await pressControl('radio', PHQ9_ANSWERS[answer]);
    await pressButtons('Next');
  }
  return services;
}

async function openLatestResult(...testResults) {
  await launchApp({ testResults });
  await pressButtons(/Last test/);
}

describe('questions', () => {
  test('"Next" is disabled until the question is answered', async () => {
    await launchAndAnswer([]);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('choosing an answer does not move on', async () => {
    await launchAndAnswer([]);
    await pressControl('radio', 'Several days');
    expect(screen.getByText('Question 1 of 9')).toBeOnTheScreen();
  });

  test('"Back" on question 1 asks before leaving', async () => {
    await launchAndAnswer([1]);
    await pressButtons('Back', 'Back');
    expect(screen.getByText('Leave the test?')).toBeOnTheScreen();
  });

  test('the score uses an answer changed after going back', async () => {
    await launchAndAnswer([0, 0, 0, 0, 0, 0, 0, 1]);
    await pressControl('radio', 'Not at all');
    await pressButtons('Back');
    await pressControl('radio', 'Nearly every day');
    await pressButtons('Next', 'Next');
    expect(screen.getByText(/^3 of 27/)).toBeOnTheScreen();
  });

  test('help appears as soon as question 9 is answered above 0', async () => {
    await launchAndAnswer([0, 0, 0, 0, 0, 0, 0, 0]);
    expect(screen.queryByText('Get help now')).toBeNull();
    await pressControl('radio', 'Several days');
    expect(screen.getByText('Get help now')).toBeOnTheScreen();
  });
});

describe('an unsaved result', () => {
  test('asks before the header leaves it', async () => {
    await launchAndAnswer(createAnswers(3));
    await pressButtons('Go back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('is dropped by "Discard" without a question', async () => {
    const { storage } = await launchAndAnswer(createAnswers(3));
    await pressButtons('Discard');
    expect(screen.getByText('Start the test')).toBeOnTheScreen();
    expect((await readStoredState(storage)).testResults).toEqual([]);
  });

  test('stays open when its write fails', async () => {
    const { storage } = await launchAndAnswer(createAnswers(3));
    storage.failsWrites = true;
    await pressButtons('Save result');
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^3 of 27/)).toBeOnTheScreen();
  });
});

describe('a result where only item 9 is 1', () => {
  const result = scoreAnswers('id', [0, 0, 0, 0, 0, 0, 0, 0, 1], new Date('2027-01-02T12:00:00Z'));

  test('shows the help card before the band', async () => {
    await openLatestResult(result);
    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings.slice(0, 3)).toEqual(['Your result', 'Get help now', 'Minimal']);
  });

  test('does not reassure, even after a large fall', async () => {
    await openLatestResult(createResult(20), result);
    expect(screen.getByText(/Please talk to someone today/)).toBeOnTheScreen();
    expect(screen.queryByText(/few signs|lower|meaningful|ordinary/)).toBeNull();
  });
});

test.each([
  [9, 0],
  [10, 1],
])('with item 9 at 0, a total of %i shows %i help cards', async (score, expectedCount) => {
  await openLatestResult(createResult(score));
  expect(screen.queryAllByText('Get help now')).toHaveLength(expectedCount);
});

test.each([
  [7, /^5 points lower/, /meaningful change/],
  [16, /^4 points higher/, /ordinary variation/],
])('a move from 12 to %i is described', async (score, comparison, meaning) => {
  await openLatestResult(createResult(12), createResult(score, '2027-01-02'));
  expect(screen.getByText(comparison)).toBeOnTheScreen();
  expect(screen.getByText(meaning)).toBeOnTheScreen();
});

test('a result lists the nine answers', async () => {
  await openLatestResult(createResult(7));
  await pressButtons(/Your answers/);
  expect(screen.getAllByText(/ \([0-3]\)$/)).toHaveLength(9);
});

test('within 14 days the intro names the next useful date and still allows a test', async () => {
  await launchApp({ testResults: [createResult(5, '2027-01-02')] });
  await pressButtons('Test');
  expect(screen.getByText('Most useful again from 16 January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start the test' })).toBeEnabled();
});

test('the delete button in the history removes a result after confirmation', async () => {
  await launchApp({ testResults: [createResult(5)] });
  await pressButtons('Test');
  await pressButtons(/Test history/, /^Delete result/, 'Delete');
  expect(screen.getByText('No results yet')).toBeOnTheScreen();
});
