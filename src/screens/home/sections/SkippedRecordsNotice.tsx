import { type ReactElement, useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useDatabase } from '../../../store/DatabaseContext';

export function SkippedRecordsNotice(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(useDatabase().newlySkippedCount > 0);
  if (!isVisible) {
    return null;
  }
  return (
    <Card title="Some saved items couldn’t be read">
      <AppText role="alert" isSecondary>
        They were skipped, not deleted, and are included when you export your data. Everything else
        is here.
      </AppText>
      <Button label="OK" variant="tonal" onPress={() => setIsVisible(false)} />
    </Card>
  );
}
