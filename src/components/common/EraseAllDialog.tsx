import { type ReactElement, useState } from 'react';
import { useEraseAll } from '../../contexts/EraseAllContext';
import { isDeleteConfirmation } from '../../domain/settings';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface Props {
  onClose(): void;
  onFailure?(): void;
}

export function EraseAllDialog({ onClose, onFailure }: Props): ReactElement {
  const eraseAll = useEraseAll();
  const runTask = useTaskRunner();
  const { isRunning, runExclusive } = useExclusiveTask();
  const [input, setInput] = useState('');
  const isConfirmed = isDeleteConfirmation(input);
  const isWrongCase = !isConfirmed && isDeleteConfirmation(input.toUpperCase());

  async function eraseData(): Promise<void> {
    const failureMessage = "Couldn't delete everything. Please try again.";
    if (!(await runTask(eraseAll, { operation: 'eraseAll', failureMessage }))) {
      onFailure?.();
    }
  }

  function handleClose(): void {
    if (!isRunning) {
      onClose();
    }
  }

  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title="Delete all data?"
      message="Every entry, result, activity and setting will be removed from this device. This cannot be undone."
      hasTextField
      onClose={handleClose}
    >
      <TextField
        label="Type DELETE"
        value={input}
        onChangeText={setInput}
        error={isWrongCase ? 'Use capital letters.' : null}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Delete everything"
        tone="danger"
        isDisabled={!isConfirmed}
        isBusy={isRunning}
        onPress={() => runExclusive(eraseData)}
      />
      <Button label="Cancel" variant="text" isDisabled={isRunning} onPress={onClose} />
    </Dialog>
  );
}
