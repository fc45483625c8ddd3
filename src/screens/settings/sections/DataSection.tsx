import { type ReactElement, useState } from 'react';
import { RowGroup } from '../../../components/common/Card';
import { EraseAllDialog } from '../../../components/common/EraseAllDialog';
import { Row } from '../../../components/common/Row';
import { useReminder } from '../../../contexts/ReminderContext';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import { useTaskRunner } from '../../../hooks/useTaskRunner';
import { useServices } from '../../../services/ServicesContext';
import { useDatabase } from '../../../store/DatabaseContext';
import { writeExportFile } from '../../../store/exportFile';
import { Section } from './Section';

function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function DataSection(): ReactElement {
  const { exportFiles, sharing } = useServices();
  const database = useDatabase();
  const runTask = useTaskRunner();
  const { syncReminder } = useReminder();
  const { isRunning: isExporting, runExclusive } = useExclusiveTask();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function runExportStep(step: () => Promise<void>): Promise<boolean> {
    return runTask(step, {
      operation: 'export',
      failureMessage: "Couldn't export. Please try again.",
    });
  }

  async function exportData(): Promise<void> {
    // Serialising blocks the JavaScript thread, so the busy indicator must be drawn first.
    await waitForPaint();
    const { uri, fileName } = await writeExportFile(exportFiles, database);
    // Not awaited: the promise stays pending for as long as the share sheet is open.
    runExportStep(() => sharing.shareJsonFile(uri, fileName));
  }

  return (
    <Section title="Your data">
      <RowGroup>
        <Row
          icon="export-variant"
          tone="teal"
          title="Export data"
          subtitle="Everything, as one JSON file. Whoever has the file can read it."
          isBusy={isExporting}
          onPress={() => runExclusive(() => runExportStep(exportData))}
        />
        <Row
          icon="trash-can-outline"
          tone="danger"
          title="Delete all data"
          subtitle="This cannot be undone"
          onPress={() => setIsConfirmingErase(true)}
        />
      </RowGroup>
      {isConfirmingErase && (
        // A failed erase may already have cancelled the reminder.
        <EraseAllDialog onClose={() => setIsConfirmingErase(false)} onFailure={syncReminder} />
      )}
    </Section>
  );
}
