import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitAppState,
  fillField,
  getEntryCards,
  launchApp,
  openFirstEntry,
  pressButtons,
  pressControl,
} from '../support/app';
import { createEntriesByDay, createEntry } from '../support/records';
import { createLocale } from '../support/services';

async function launchAtDiary(diaryEntries, serviceOverrides?) {
  await launchApp({ diaryEntries }, serviceOverrides);
  await pressButtons('Diary');
}

describe('the list', () => {
  test('has one heading for each month, newest first', async () => {
    await launchAtDiary(createEntriesByDay({ '2026-12-30': [1, 2], '2027-01-02': [3, 4] }));
    const headings = screen.getAllByText(/^\w+ \d{4}$/).map(heading => heading.props.children);
    expect(headings).toEqual(['January 2027', 'December 2026']);
  });

  test('follows the 12-hour setting', async () => {
    await launchAtDiary([createEntry({ createdAt: '2027-01-06T21:05:00Z' })], {
      locale: createLocale('US', 'UTC', false),
    });
    expect(screen.getByText('Wed 6 Jan · 9:05 pm')).toBeOnTheScreen();
  });

  test('shows the first non-empty line in its own direction', async () => {
    await launchAtDiary([createEntry({ text: '\n \nمرحبا\nsecond line' })]);
    expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  });

  test('asks for more days when every entry is from today', async () => {
    await launchAtDiary(createEntriesByDay({ '2027-01-07': [1, 3, 5] }));
    expect(screen.getByText('Log a few more days to see a trend')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function launchWithFilters(...names) {
    await launchAtDiary([
      createEntry({ mood: 2, tags: ['tired', 'sad'], createdAt: '2027-01-06T09:00:00Z' }),
      createEntry({ mood: 3, tags: ['tired'], text: 'First line\nLater, the café' }),
      createEntry({ mood: 5, tags: ['calm'] }),
    ]);
    await pressButtons('Filters');
    for (const name of names) {
      await pressControl('checkbox', name);
    }
  }

  test('show the count and the criteria in force', async () => {
    await launchWithFilters('Low', 'Okay', 'tired', 'calm');
    expect(screen.getByText('2 of 3 entries')).toBeOnTheScreen();
    expect(screen.getByText('Low or Okay · tired or calm')).toBeOnTheScreen();
  });

  test('can require every tag', async () => {
    await launchWithFilters('tired', 'sad');
    await pressControl('switch', 'Match all chosen feelings');
    expect(getEntryCards()).toHaveLength(1);
  });

  test('mark the passage that a search matched', async () => {
    await launchWithFilters();
    await fillField('Search entries', 'CAFE');
    expect(screen.getByTestId('search-match')).toHaveTextContent('café');
  });

  test('last through an edit that removes the only match', async () => {
    await launchWithFilters('Low');
    await openFirstEntry();
    await pressControl('radio', 'Good');
    await pressButtons('Save');
    expect(screen.getByText('No entries match')).toBeOnTheScreen();
  });

  test('are cleared by saving a new entry', async () => {
    await launchWithFilters('Low');
    await pressButtons('New entry');
    await pressControl('radio', 'Good');
    await pressButtons('Save');
    expect(getEntryCards()).toHaveLength(4);
  });

  test('are cleared by "Clear filters"', async () => {
    await launchWithFilters('Low');
    await pressButtons('Clear filters');
    expect(getEntryCards()).toHaveLength(3);
  });

  test('do not apply to the chart', async () => {
    await launchWithFilters('Low');
    expect(screen.getByLabelText(/^Mood chart.*2 days logged, average 3\.0/)).toBeOnTheScreen();
  });
});

describe('Trends', () => {
  async function launchAtTrends(extraEntries = []) {
    await launchAtDiary([
      ...createEntriesByDay({ '2027-01-04': [1, 1, 4], '2027-01-06': [5] }),
      ...extraEntries,
    ]);
    await pressButtons('Trends');
  }

  test('averages the daily averages', async () => {
    await launchAtTrends();
    const [average, daysLogged] = screen.getAllByTestId('figure');
    expect(average).toHaveTextContent('3.5average');
    expect(daysLogged).toHaveTextContent('2days logged');
  });

  test('steps back as far as the first entry', async () => {
    await launchAtTrends(createEntriesByDay({ '2026-12-25': [3] }));
    await pressButtons('7 days');
    await pressButtons('Previous period');
    expect(screen.getByText('25 Dec 2026 – 31 Dec 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
  });

  test('a feeling filters the list to the entries that it counted', async () => {
    await launchAtTrends([
      createEntry({ tags: ['lonely'] }),
      createEntry({ tags: ['lonely'], createdAt: '2026-06-01T09:00:00Z' }),
    ]);
    await pressButtons('lonely, 1 entry');
    expect(screen.getByText('1 of 6 entries')).toBeOnTheScreen();
  });

  test('reopens at the period of the day that the list is filtered to', async () => {
    await launchAtTrends(createEntriesByDay({ '2026-11-02': [3] }));
    await pressButtons('Previous period', 'Previous period', 'Monday 2 November, Okay, 1 entry');
    await pressButtons('Trends');
    expect(screen.getByText('10 Oct 2026 – 8 Nov 2026')).toBeOnTheScreen();
  });

  test('a logged calendar day leads to its entries', async () => {
    await launchAtTrends();
    await pressButtons('Monday 4 January, Low, 3 entries');
    expect(getEntryCards()).toHaveLength(3);
  });

  test('an empty past day starts an entry for that day', async () => {
    await launchAtTrends();
    await pressButtons('Tuesday 5 January, no entries');
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('Tue 5 Jan');
  });
});

describe('Home', () => {
  const diaryEntries = createEntriesByDay({ '2027-01-07': [1, 4] }).reverse();

  test("shows the mood of today's latest entry", async () => {
    await launchApp({ diaryEntries });
    expect(screen.getByText('Today: Good')).toBeOnTheScreen();
  });

  test('moves on at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-07T23:59:30Z'));
    await launchApp({ diaryEntries });
    await advanceTime(30_000);
    expect(screen.getByText('Friday 8 January')).toBeOnTheScreen();
    expect(screen.queryByText('Today: Good')).toBeNull();
  });

  test('moves on when the app returns to the foreground', async () => {
    await launchApp();
    jest.setSystemTime(new Date('2027-01-10T08:00:00Z'));
    await emitAppState('active');
    expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen();
  });
});
