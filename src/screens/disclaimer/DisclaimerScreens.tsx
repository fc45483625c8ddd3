import type { ReactElement } from 'react';
import { AppIdentity } from '../../components/common/AppIdentity';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { useCommit } from '../../hooks/useCommit';
import { updateSettings } from '../../store/slices/settings';

function DisclaimerContent({ cardTitle }: { cardTitle: string }): ReactElement {
  return (
    <>
      <AppIdentity
        subtitle={
          'A quiet place to notice how you feel.\nEverything you write stays on this device.'
        }
      />
      <Card title={cardTitle}>
        <AppText>
          This app does not replace professional medical advice or help. For any physical or mental
          health issue, please see a medical professional.
        </AppText>
      </Card>
      <HelpBlock />
    </>
  );
}

export function DisclaimerScreen({ onAccepted }: { onAccepted(): void }): ReactElement {
  const commitAction = useCommit();

  async function acceptDisclaimer(): Promise<void> {
    if (await commitAction(updateSettings({ disclaimerAccepted: true }))) {
      onAccepted();
    }
  }

  return (
    <Screen footer={<Button label="I understand" onPress={acceptDisclaimer} />}>
      <DisclaimerContent cardTitle="Before you begin" />
    </Screen>
  );
}

export function DisclaimerInfoScreen(): ReactElement {
  return (
    <Screen header={{ title: 'Disclaimer' }}>
      <DisclaimerContent cardTitle="Not medical advice" />
    </Screen>
  );
}
