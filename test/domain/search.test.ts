import fc from 'fast-check';
import { FEELING_TAGS } from '../../src/domain/diary/entry';
import { EMPTY_FILTER, filterEntries } from '../../src/domain/diary/filter';
import { findPassage } from '../../src/domain/diary/search';
import { MOODS } from '../../src/domain/mood';
import { createEntry } from '../support/records';

function matchesQuery(text, query) {
  return filterEntries([createEntry({ text })], { ...EMPTY_FILTER, query }).length === 1;
}

test.each([
  ['CAFE', 'At the café today', 'café'],
  ['café', 'At the cafe\u0301 today', 'cafe\u0301'],
  ["can't", 'I can’t sleep', 'can’t'],
  ['can’t', "I can't sleep", "can't"],
  ['(', 'Fine (mostly)', '('],
  ['的', '我的一天', '的'],
  ['  tea ', 'Made TEA', 'TEA'],
  ['strasse', 'Die Straße war leer', 'Straße'],
  ['istanbul', 'İSTANBUL', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣ', 'ΟΔΌΣ'],
  ['lodz', 'W Łódź', 'Łódź'],
  ['مرحبا', 'مَرْحَبًا', 'مَرْحَبًا'],
  ['ｔｅａ', 'tea', 'tea'],
  ['bad night', 'A bad\n\nnight', 'bad night'],
  ['😀', 'so 😀😀 happy', '😀'],
  ['하루', '오늘 하루는', '하루'],
])('query %j matches %j and marks %j', (query, text, expectedMatch) => {
  expect(matchesQuery(text, query)).toBe(true);
  expect(findPassage(text, query).match).toBe(expectedMatch);
});

test.each([
  ['.*', 'anything'],
  ['か', 'がっこう'],
  ['कम', 'काम'],
])('query %j does not match %j', (query, text) => {
  expect(matchesQuery(text, query)).toBe(false);
});

test('a passage deep in the text starts at a word boundary', () => {
  const text = `${'Nothing happened today. '.repeat(100)}Then a heron landed.`;
  expect(findPassage(text, 'heron')).toEqual({
    before: '…happened today. Then a ',
    match: 'heron',
    after: ' landed.',
  });
});

test('any word of a text is found and marked in its original spelling', () => {
  const wordArbitrary = fc.string({ minLength: 1, unit: fc.constantFrom(...'aÉßİς的😀’(ع한ﬁ') });
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'xǗ㍿🌧 \n') }),
      wordArbitrary,
      (prefix, word) => {
        expect(findPassage(`${prefix} ${word} z`, word).match).toBe(word);
      },
    ),
  );
});

test('filtering agrees with a plain reference', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'abAB(.'), maxLength: 6 });
  const tagsArbitrary = fc.subarray(FEELING_TAGS.slice(0, 3));
  const days = ['2027-01-01', '2027-01-02'];
  const entryArbitrary = fc
    .record({
      mood: fc.constantFrom(...MOODS),
      tags: tagsArbitrary,
      text: textArbitrary,
      createdAt: fc.constantFrom(...days.map(day => `${day}T23:30:00-08:00`)),
    })
    .map(createEntry);
  const filterArbitrary = fc.record({
    moods: fc.subarray([...MOODS]),
    tags: tagsArbitrary,
    requiresAllTags: fc.boolean(),
    query: textArbitrary.map(text => text.slice(0, 1)),
    range: fc.constantFrom(null, ...days.map(day => ({ firstDay: day, lastDay: day }))),
  });

  function matchesReference(entry, filter) {
    const sharedTagCount = filter.tags.filter(tag => entry.tags.includes(tag)).length;
    const requiredTagCount = filter.requiresAllTags
      ? filter.tags.length
      : Math.min(1, filter.tags.length);
    return (
      (filter.moods.length === 0 || filter.moods.includes(entry.mood)) &&
      sharedTagCount >= requiredTagCount &&
      entry.createdAt.startsWith(filter.range?.firstDay ?? '') &&
      entry.text.toLowerCase().includes(filter.query.toLowerCase())
    );
  }

  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 20, maxLength: 40 }),
      filterArbitrary,
      (entries, filter) => {
        expect(filterEntries(entries, filter)).toEqual(
          entries.filter(entry => matchesReference(entry, filter)),
        );
      },
    ),
  );
});
