import type { ReactElement } from 'react';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface LeaveDialogProps {
  guard: LeaveGuard;
  title: string;
  message?: string;
  icon?: IconName;
  stayLabel?: string;
  leaveLabel?: string;
  /** Called in addition to leaving. */
  onDiscard?(): void;
}

/** Renders only while `guard` is holding back a navigation. */
export function LeaveDialog({
  guard,
  title,
  message = 'Your changes have not been saved yet.',
  icon = 'pencil-outline',
  stayLabel = 'Keep editing',
  leaveLabel = 'Discard',
  onDiscard,
}: LeaveDialogProps): ReactElement | null {
  function handleLeave(): void {
    onDiscard?.();
    guard.confirmLeave();
  }

  if (!guard.isConfirming) {
    return null;
  }
  return (
    <Dialog icon={icon} tone="accent" title={title} message={message} onClose={guard.cancelLeave}>
      <Button label={stayLabel} onPress={guard.cancelLeave} />
      <Button label={leaveLabel} variant="text" tone="danger" onPress={handleLeave} />
    </Dialog>
  );
}

interface DeleteDialogProps {
  title: string;
  message: string;
  deleteLabel?: string;
  /** A safer choice than deleting, shown first. */
  alternative?: { label: string; onPress(): void };
  onDelete(): void;
  /** Called for every choice, before its action. */
  onClose(): void;
}

export function DeleteDialog({
  title,
  message,
  deleteLabel = 'Delete',
  onDelete,
  onClose,
  alternative,
}: DeleteDialogProps): ReactElement {
  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title={title}
      message={message}
      onClose={onClose}
    >
      {alternative && (
        <Button label={alternative.label} onPress={() => closeAndRun(alternative.onPress)} />
      )}
      <Button label="Cancel" variant="tonal" onPress={onClose} />
      <Button
        label={deleteLabel}
        variant="text"
        tone="danger"
        onPress={() => closeAndRun(onDelete)}
      />
    </Dialog>
  );
}
