import type { ReactElement } from 'react';
import { DeleteButton } from '../../../../components/common/DeleteButton';
import { useToast } from '../../../../contexts/ToastContext';
import type { DiaryEntry } from '../../../../domain/diary/entry';
import { useCommit } from '../../../../hooks/useCommit';
import type { LeaveGuard } from '../../../../hooks/useLeaveGuard';
import { deleteEntry, saveEntry } from '../../../../store/slices/diaryEntries';
import { useOpenDiaryList } from '../../useOpenDiaryList';

interface Props {
  entry: DiaryEntry;
  guard: LeaveGuard;
  /** Called on confirmation, before the deletion is queued. */
  onDelete(): void;
}

export function DeleteEntryButton({ entry, guard, onDelete }: Props): ReactElement {
  const commitAction = useCommit();
  const { showToast } = useToast();
  const openDiaryList = useOpenDiaryList();

  const undoToast = { message: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } };

  async function restoreEntry(): Promise<void> {
    if (await commitAction(saveEntry(entry))) {
      showToast({ message: 'Entry restored' });
    } else {
      // The toast holds the only copy of the entry, so a failed write must offer it again.
      showToast(undoToast);
    }
  }

  function handleDelete(): void {
    onDelete();
    guard.commitAndLeave(deleteEntry(entry.id), undoToast, openDiaryList);
  }

  return (
    <DeleteButton
      title="Delete this entry?"
      message="It will be removed from your diary."
      onDelete={handleDelete}
    />
  );
}
