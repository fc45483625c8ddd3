import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { APP_NAME, APP_VERSION, FEEDBACK_ADDRESS } from '../../../content/appInfo';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { Section } from './Section';

const FEEDBACK_SUBJECT = `${APP_NAME} feedback (version ${APP_VERSION})`;
const FEEDBACK_URL = `mailto:${FEEDBACK_ADDRESS}?subject=${encodeURIComponent(FEEDBACK_SUBJECT)}`;

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return (
    <Section title="About">
      <RowGroup>
        <Row
          icon="information-outline"
          tone="blue"
          title="Disclaimer"
          subtitle="What this app is, and is not"
          onPress={() => navigation.navigate('DisclaimerInfo')}
        />
        <Row
          icon="email-outline"
          tone="gold"
          title="Feedback"
          subtitle="Questions and concerns, by email. This is not crisis support."
          onPress={() =>
            openLink(FEEDBACK_URL, { text: FEEDBACK_ADDRESS, reason: 'No mail app was found' })
          }
        />
        <Row
          icon="flower-outline"
          tone="violet"
          title={`About ${APP_NAME}`}
          subtitle={`Version ${APP_VERSION}, privacy and credits`}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
