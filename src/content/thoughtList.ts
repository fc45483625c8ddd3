import type { Thought } from '../domain/content/thought';
import thoughts from './thoughts.json';

export const THOUGHTS: readonly Thought[] = thoughts;
