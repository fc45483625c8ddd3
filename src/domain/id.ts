import uuid from 'react-native-uuid';
import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export function createId(): string {
  return uuid.v4();
}
