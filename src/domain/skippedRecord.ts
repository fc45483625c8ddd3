import * as v from 'valibot';

/** A stored value that failed validation. It is retained and exported, but never displayed. */
export const skippedRecordSchema = v.object({
  kind: v.string(),
  id: v.nullable(v.string()),
  value: v.unknown(),
});

export type SkippedRecord = v.InferOutput<typeof skippedRecordSchema>;

// The id reaches the error log, so anything that could be user text is dropped.
const loggableIdSchema = v.object({ id: v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/)) });

export function createSkippedRecord(kind: string, value: unknown): SkippedRecord {
  return { kind, id: v.is(loggableIdSchema, value) ? value.id : null, value };
}
