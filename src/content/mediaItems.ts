import * as v from 'valibot';
import {
  type MediaItem,
  type MediaItemOf,
  mediaItemSchema,
  type MediaType,
} from '../domain/content/media';
import items from './media.json';

export const MEDIA_ITEMS: readonly MediaItem[] = v.parse(v.array(mediaItemSchema), items);

export function listMediaOfType<Type extends MediaType>(type: Type): MediaItemOf<Type>[] {
  return MEDIA_ITEMS.filter((item): item is MediaItemOf<Type> => item.type === type);
}
