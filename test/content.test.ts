import { existsSync, statSync } from 'node:fs';
import fc from 'fast-check';
import * as v from 'valibot';
import { searchCrisisRegions } from '../src/content/crisisRegions';
import { listMediaOfType, MEDIA_ITEMS } from '../src/content/mediaItems';
import { QUOTES } from '../src/content/quoteList';
import { RESOURCE_TOPICS } from '../src/content/resourceTopics';
import { THOUGHTS } from '../src/content/thoughtList';
import { mediaAssets } from '../src/device/mediaAssets';
import { countWords, mediaItemSchema } from '../src/domain/content/media';
import { quoteSchema, toRandomOffset } from '../src/domain/content/quote';
import { resourceTopicSchema } from '../src/domain/content/resourceTopic';
import { thoughtSchema } from '../src/domain/content/thought';
import { crisisRegionSchema } from '../src/domain/crisis';
import releasedIds from './fixtures/released-content-ids.json';

const ALL_ITEMS = [...THOUGHTS, ...QUOTES, ...MEDIA_ITEMS, ...RESOURCE_TOPICS];
const AUDIO_ITEMS = listMediaOfType('audio');

test.each([
  ['thoughts', THOUGHTS, thoughtSchema, 120],
  ['quotes', QUOTES, quoteSchema, 85],
  ['topics', RESOURCE_TOPICS, resourceTopicSchema, 7],
  ['audio pieces', AUDIO_ITEMS, mediaItemSchema, 4],
  ['articles', listMediaOfType('article'), mediaItemSchema, 6],
  ['images', listMediaOfType('image'), mediaItemSchema, 6],
  ['videos', listMediaOfType('video'), mediaItemSchema, 7],
  ['crisis regions', searchCrisisRegions(''), crisisRegionSchema, 203],
])('the %s are complete and match their schema', (_name, items, schema, minCount) => {
  expect(v.safeParse(v.pipe(v.array(schema), v.minLength(minCount)), items).issues).toBeUndefined();
});

test('ids are unique', () => {
  expect(new Set(ALL_ITEMS.map(item => item.id)).size).toBe(ALL_ITEMS.length);
});

test('every id that stored records can reference still exists', () => {
  expect(ALL_ITEMS.map(item => item.id)).toEqual(expect.arrayContaining(releasedIds));
});

test.each([
  ...AUDIO_ITEMS.flatMap(item => [item.uri, item.artworkUri]),
  ...listMediaOfType('image').map(item => item.uri),
])('the asset %s is bundled', path => {
  expect(existsSync(`src/assets/${path}`)).toBe(true);
  expect(mediaAssets.getSource(path).testUri).toContain(path);
});

test('the audio files total under 8 MB', () => {
  const byteCount = AUDIO_ITEMS.reduce(
    (sum, item) => sum + statSync(`src/assets/${item.uri}`).size,
    0,
  );
  expect(byteCount).toBeLessThan(8_000_000);
});

test('adjacent quotes have different authors', () => {
  expect(QUOTES.filter((quote, index) => quote.author === QUOTES.at(index - 1).author)).toEqual([]);
});

test('a random offset never returns to the current quote', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), random => {
      expect(toRandomOffset(QUOTES.length, random) % QUOTES.length).not.toBe(0);
    }),
  );
});

test('"Getting help" is the first topic', () => {
  expect(RESOURCE_TOPICS[0].title).toBe('Getting help');
});

test.each(RESOURCE_TOPICS)('topic $id ends with next steps and its sources', ({ body }) => {
  expect(body).toMatch(/## What you can do now[^#]+\nSources: [^\n]+\n?$/);
});

describe.each([
  ...RESOURCE_TOPICS.map(topic => ({ ...topic, minWords: 350, maxWords: 700 })),
  ...listMediaOfType('article').map(article => ({ ...article, minWords: 300, maxWords: 600 })),
])('$id', ({ body, minWords, maxWords }) => {
  test('is within its word limits', () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(minWords);
    expect(countWords(body)).toBeLessThanOrEqual(maxWords);
  });

  test('uses only the Markdown that MarkdownText styles', () => {
    expect(body.replaceAll('**', '')).not.toMatch(/[*_`|[\]]|^# |^###|^ +- /m);
  });

  test('follows safe wording about suicide', () => {
    expect(body).not.toMatch(
      /commit(ted|s|ting)? suicide|(successful|completed|failed) (suicide|attempt)|epidemic/i,
    );
  });
});
