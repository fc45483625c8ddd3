import * as v from 'valibot';
import { idSchema } from '../id';

export const resourceTopicSchema = v.object({
  id: idSchema,
  title: v.string(),
  order: v.number(),
  summary: v.string(),
  body: v.string(),
});
export type ResourceTopic = v.InferOutput<typeof resourceTopicSchema>;
