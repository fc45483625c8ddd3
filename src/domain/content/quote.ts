import * as v from 'valibot';
import { idSchema } from '../id';

export const quoteSchema = v.object({
  id: idSchema,
  text: v.string(),
  author: v.string(),
  work: v.string(),
});
export type Quote = v.InferOutput<typeof quoteSchema>;

/** Maps `random` in [0, 1) to an index offset that never returns to the current quote. */
export function toRandomOffset(quoteCount: number, random: number): number {
  return 1 + Math.floor(random * (quoteCount - 1));
}

export function formatQuoteForSharing(quote: Quote): string {
  return `“${quote.text}”\n— ${quote.author}`;
}
