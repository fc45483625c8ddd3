import type { ResourceTopic } from '../domain/content/resourceTopic';
import topics from './resources.json';

export const HELP_TOPIC_ID = 'getting-help';

export const RESOURCE_TOPICS: readonly ResourceTopic[] = [...topics].sort(
  (left, right) => left.order - right.order,
);
