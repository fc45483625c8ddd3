import type { ReactElement } from 'react';
import { AppIdentity } from '../../components/common/AppIdentity';
import { RowGroup } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/screen/Screen';
import { APP_VERSION } from '../../content/appInfo';
import { PHQ9_CREDIT } from '../../content/phq9';
import { Section } from './sections/Section';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={{ title: 'About' }} isTextOnly>
      <AppIdentity subtitle={`Version ${APP_VERSION}`} />
      <Section title="Privacy">
        <RowGroup>
          <Row
            icon="cellphone-lock"
            tone="green"
            title="Everything stays on this device"
            subtitle="Your entries, results, activities and favourites. There is no account, server, advertising or tracking."
          />
          <Row
            icon="cloud-off-outline"
            tone="blue"
            title="There is no cloud backup"
            subtitle="If you lose this device or remove the app, your diary goes with it. Export now and then to keep a copy that you can read."
          />
          <Row
            icon="play-circle-outline"
            tone="violet"
            title="Only links use the internet"
            subtitle="A video or the helpline directory is contacted only when you tap it."
          />
        </RowGroup>
      </Section>
      <Section title="Credits">
        <RowGroup>
          <Row icon="clipboard-check-outline" tone="blue" title="PHQ-9" subtitle={PHQ9_CREDIT} />
          <Row
            icon="book-open-outline"
            tone="teal"
            title="Resources and articles"
            subtitle="Written for Periwinkle, and not reviewed by a clinician. Each resource topic names its sources."
          />
          <Row
            icon="format-quote-close"
            tone="gold"
            title="Quotes and videos"
            subtitle="Quotes are from books in the public domain. Videos belong to their publishers."
          />
          <Row
            icon="format-font"
            tone="accent"
            title="Type and icons"
            subtitle="Pretendard by Kil Hyung-jin (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache License 2.0)."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
