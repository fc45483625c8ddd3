import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card, RowGroup } from '../../../components/common/Card';
import { TimeChip } from '../../../components/common/DateTimeChips';
import { Row } from '../../../components/common/Row';
import { Toggle } from '../../../components/common/Toggle';
import { useReminder } from '../../../contexts/ReminderContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTaskRunner } from '../../../hooks/useTaskRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/selectors';
import { Section } from './Section';

const PERMISSION_HINT =
  'Notifications are turned off for Periwinkle. Allow them in your device’s settings, then turn the reminder on again.';

function PermissionHint(): ReactElement {
  const { links } = useServices();
  const runTask = useTaskRunner();
  useAnnouncement(PERMISSION_HINT);

  function openSystemSettings(): void {
    runTask(links.openSystemSettings, {
      operation: 'openSystemSettings',
      failureMessage: "Couldn't open your device’s settings.",
    });
  }

  return (
    <Card>
      <AppText role="alert">{PERMISSION_HINT}</AppText>
      <Button label="Open settings" variant="tonal" onPress={openSystemSettings} />
    </Card>
  );
}

export function ReminderSection(): ReactElement {
  const { reminderOn, reminderTime } = useAppSelector(state => state.settings);
  const { isPermissionDenied, setReminderOn, setReminderTime } = useReminder();
  return (
    <Section title="Reminder">
      <RowGroup>
        <Row
          icon="bell-outline"
          tone="accent"
          title="Daily reminder"
          subtitle="A gentle nudge to check in"
          accessory={<Toggle label="Daily reminder" isOn={reminderOn} onChange={setReminderOn} />}
        />
        <Row
          icon="clock-outline"
          tone="accent"
          title="Reminder time"
          subtitle="Every day"
          accessory={
            <TimeChip label="Reminder time" value={reminderTime} onChange={setReminderTime} />
          }
        />
      </RowGroup>
      {isPermissionDenied && <PermissionHint />}
    </Section>
  );
}
