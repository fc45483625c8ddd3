import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { type EntryForm, isFormDirty, toDraft } from '../../../domain/diary/entryForm';
import { useCommit } from '../../../hooks/useCommit';
import { useServices } from '../../../services/ServicesContext';
import { useDatabase } from '../../../store/DatabaseContext';
import { discardDraft, saveDraft } from '../../../store/slices/drafts';

const DEBOUNCE_MS = 400;
const MAX_WAIT_MS = 800;

export type DraftStatus = 'unchanged' | 'pending' | 'stored' | 'failed';

interface DraftAutosave {
  status: DraftStatus;
  /** Call before Save or Delete, so that no draft write can be queued behind them. */
  cancelPendingWrite(): void;
  removeDraft(): void;
}

interface WriteResult {
  form: EntryForm;
  hasFailed: boolean;
}

function getDraftStatus(form: EntryForm, lastWrite: WriteResult | null): DraftStatus {
  if (!isFormDirty(form)) {
    return 'unchanged';
  }
  if (lastWrite?.hasFailed) {
    return 'failed';
  }
  return lastWrite?.form === form ? 'stored' : 'pending';
}

/** Stores `form` as a draft after each change, on leaving the foreground and on a crash. */
export function useDraftAutosave(form: EntryForm, isPaused: boolean): DraftAutosave {
  const database = useDatabase();
  const commitAction = useCommit();
  const { errorReporter } = useServices();
  const [initialForm] = useState(form);
  const [lastWrite, setLastWrite] = useState<WriteResult | null>(null);

  const scheduleWrite = useMemo(() => {
    async function writeDraft(snapshot: EntryForm): Promise<void> {
      const action = isFormDirty(snapshot)
        ? saveDraft(toDraft(snapshot, new Date()))
        : discardDraft(snapshot.id);
      try {
        await database.commitAction(action);
        setLastWrite({ form: snapshot, hasFailed: false });
      } catch (error) {
        errorReporter.report(error, { operation: action.type });
        setLastWrite({ form: snapshot, hasFailed: true });
      }
    }
    return debounce(writeDraft, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS });
  }, [database, errorReporter]);

  useEffect(() => {
    const isUntouched = form === initialForm && !isFormDirty(form);
    if (!isPaused && !isUntouched) {
      scheduleWrite(form);
    }
  }, [form, initialForm, isPaused, scheduleWrite]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleWrite.flush);
    return () => {
      subscription.remove();
      scheduleWrite.flush();
    };
  }, [scheduleWrite]);

  return {
    status: getDraftStatus(form, lastWrite),
    cancelPendingWrite: scheduleWrite.cancel,
    removeDraft: () => {
      scheduleWrite.cancel();
      commitAction(discardDraft(form.id));
    },
  };
}
