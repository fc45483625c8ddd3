import * as v from 'valibot';
import { idSchema } from './id';
import { timestampSchema } from './time';

export const favouriteSchema = v.object({
  id: idSchema,
  kind: v.picklist(['quote', 'media']),
  refId: idSchema,
  savedAt: timestampSchema,
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;
export type FavouriteTarget = Pick<Favourite, 'kind' | 'refId'>;

export function isSameTarget(left: FavouriteTarget, right: FavouriteTarget): boolean {
  return left.kind === right.kind && left.refId === right.refId;
}
