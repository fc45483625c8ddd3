import type { ReactElement } from 'react';
import { Heading } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { MarkdownText } from '../../components/content/MarkdownText';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { HELP_TOPIC_ID, RESOURCE_TOPICS } from '../../content/resourceTopics';
import { getById } from '../../domain/collections';
import { formatReadingTime } from '../../domain/content/media';
import type { ScreenProps } from '../../types/navigation';

export function ResourceTopicScreen({ route }: ScreenProps<'ResourceTopic'>): ReactElement {
  const topic = getById(RESOURCE_TOPICS, route.params.id);
  const hasHelpBlock = topic.id === HELP_TOPIC_ID;
  return (
    <Screen
      header={{ title: 'Resources', subtitle: formatReadingTime(topic.body) }}
      isTextOnly={!hasHelpBlock}
    >
      {hasHelpBlock && <HelpBlock />}
      <Card>
        <Heading preset="display">{topic.title}</Heading>
        <MarkdownText markdown={topic.body} />
      </Card>
    </Screen>
  );
}
