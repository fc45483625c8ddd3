import type { ReactElement } from 'react';
import { Heading } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/Card';
import type { TonedIcon } from '../../components/common/IconDisc';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Row } from '../../components/common/Row';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { HELP_TOPIC_ID, RESOURCE_TOPICS } from '../../content/resourceTopics';
import type { ScreenProps } from '../../types/navigation';

const DEFAULT_ICON: TonedIcon = { icon: 'book-open-outline', tone: 'accent' };
const TOPIC_ICONS: Record<string, TonedIcon> = {
  [HELP_TOPIC_ID]: { icon: 'hand-heart-outline', tone: 'help' },
  'what-depression-is': { icon: 'weather-cloudy', tone: 'violet' },
  symptoms: { icon: 'format-list-checks', tone: 'blue' },
  anxiety: { icon: 'weather-windy', tone: 'teal' },
  treatments: { icon: 'stethoscope', tone: 'accent' },
  'helping-others': { icon: 'account-heart-outline', tone: 'gold' },
  'self-care': { icon: 'sprout-outline', tone: 'green' },
};

export function ResourcesScreen({ navigation }: ScreenProps<'Resources'>): ReactElement {
  return (
    <Screen header={{ title: 'Resources' }}>
      <HelpBlock />
      <Heading style={layoutStyles.sectionHeading}>Topics</Heading>
      <RowGroup>
        {RESOURCE_TOPICS.map(({ id, title, summary }) => (
          <Row
            key={id}
            {...(TOPIC_ICONS[id] ?? DEFAULT_ICON)}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('ResourceTopic', { id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
