import { type ReactElement, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { EraseAllDialog } from '../../components/common/EraseAllDialog';
import { HelpBlock } from '../../components/help/HelpBlock';
import { Screen } from '../../components/screen/Screen';
import { useToast } from '../../contexts/ToastContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { NewerSchemaError } from '../../store/persistence/errors';

interface Props {
  title: string;
  message: string;
  onRetry(): Promise<void>;
}

function RecoveryScreen({ title, message, onRetry }: Props): ReactElement {
  const { isRunning, runExclusive } = useExclusiveTask();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <Screen
      footer={<Button label="Try again" isBusy={isRunning} onPress={() => runExclusive(onRetry)} />}
    >
      <EmptyState icon="weather-partly-cloudy" tone="accent" title={title} message={message} />
      <HelpBlock />
      <Button
        label="Start afresh"
        variant="text"
        tone="neutral"
        isDisabled={isRunning}
        onPress={() => setIsConfirmingErase(true)}
      />
      {isConfirmingErase && <EraseAllDialog onClose={() => setIsConfirmingErase(false)} />}
    </Screen>
  );
}

interface LoadFailureProps {
  error: unknown;
  /** Resolves to whether the load succeeded. */
  onRetry(): Promise<boolean>;
}

export function LoadFailureScreen({ error, onRetry }: LoadFailureProps): ReactElement {
  const { showToast } = useToast();
  const message =
    error instanceof NewerSchemaError
      ? 'It was saved by a newer version of Periwinkle. Update the app to open it. Nothing has been changed.'
      : 'Nothing has been changed or deleted. Trying again, or restarting your device, often helps.';

  async function retryLoad(): Promise<void> {
    if (!(await onRetry())) {
      showToast({
        message: 'It still didn’t open. Try closing the app and opening it again.',
        isError: true,
      });
    }
  }

  return <RecoveryScreen title="Your diary didn’t open" message={message} onRetry={retryLoad} />;
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="It wasn’t anything you did. Everything you saved is still on this device."
      onRetry={async () => resetErrorBoundary()}
    />
  );
}
