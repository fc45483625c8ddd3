import * as v from 'valibot';
import { idSchema } from '../id';

const WORDS_PER_MINUTE = 200;

const commonEntries = {
  id: idSchema,
  title: v.string(),
  source: v.literal('bundled'),
  uri: v.string(),
  durationSec: v.null(),
  body: v.string(),
  caption: v.string(),
};

/** `body` holds an article's Markdown, an audio piece's instructions or an image's description. */
export const mediaItemSchema = v.variant('type', [
  v.object({ ...commonEntries, type: v.literal('article') }),
  v.object({ ...commonEntries, type: v.literal('image') }),
  v.object({
    ...commonEntries,
    type: v.literal('audio'),
    durationSec: v.number(),
    artworkUri: v.string(),
  }),
  v.object({
    ...commonEntries,
    type: v.literal('video'),
    source: v.literal('online'),
    uri: v.pipe(v.string(), v.startsWith('https://')),
    durationSec: v.number(),
    body: v.null(),
  }),
]);

export type MediaItem = v.InferOutput<typeof mediaItemSchema>;
export type MediaType = MediaItem['type'];
export type MediaItemOf<Type extends MediaType> = Extract<MediaItem, { type: Type }>;

export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter(token => /\w/.test(token)).length;
}

export function formatReadingTime(markdown: string): string {
  return `${Math.ceil(countWords(markdown) / WORDS_PER_MINUTE)} min read`;
}

export function formatDuration(durationSec: number): string {
  return `${Math.round(durationSec / 60)} min`;
}

export function formatPlaybackTime(positionSec: number): string {
  const seconds = Math.floor(positionSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
