import type { Action } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Screen } from '../../../components/screen/Screen';
import { findById } from '../../../domain/collections';
import { formatRelativeDay } from '../../../domain/dateFormat';
import type { Draft } from '../../../domain/diary/entry';
import {
  createDraftForm,
  createEditForm,
  createNewForm,
  type EntryForm,
  type EntryPresets,
  findNewEntryDraft,
  formatDraftPreview,
  hasTextOrTags,
  toEntry,
} from '../../../domain/diary/entryForm';
import { createId } from '../../../domain/id';
import { getDayKey } from '../../../domain/time';
import { useToday } from '../../../hooks/useClock';
import { useCommit } from '../../../hooks/useCommit';
import { useDatabase } from '../../../store/DatabaseContext';
import type { RootState } from '../../../store/rootReducer';
import { saveEntry } from '../../../store/slices/diaryEntries';
import { discardDraft } from '../../../store/slices/drafts';
import type { ScreenProps } from '../../../types/navigation';
import { EntryEditor } from './EntryEditor';

type Stage = { form: EntryForm } | { waitingDraft: Draft };

function getInitialStage(state: RootState, id: string | undefined, presets: EntryPresets): Stage {
  const entry = findById(state.diaryEntries, id);
  const draft = findById(state.drafts, id);
  if (entry) {
    return { form: createEditForm(entry, draft) };
  }
  if (draft) {
    return { form: createDraftForm(draft, presets) };
  }
  const waitingDraft = findNewEntryDraft(state.drafts, state.diaryEntries);
  if (waitingDraft && hasTextOrTags(waitingDraft)) {
    return { waitingDraft };
  }
  // Taking the id of a draft without text or tags replaces it, so such drafts never accumulate.
  return { form: createNewForm(waitingDraft?.id ?? createId(), presets, new Date()) };
}

/** Decides which form to open. The form is a copy, so later store changes cannot alter it. */
export function DiaryEditScreen({ navigation, route }: ScreenProps<'DiaryEdit'>): ReactElement {
  const { store } = useDatabase();
  const commitAction = useCommit();
  const today = useToday();
  const { id, ...presets } = route.params ?? {};
  const [stage, setStage] = useState(() => getInitialStage(store.getState(), id, presets));

  if ('form' in stage) {
    return <EntryEditor initialForm={stage.form} />;
  }

  const { waitingDraft } = stage;
  const draftEntry = toEntry(createDraftForm(waitingDraft, {}), new Date());
  const draftDayText = formatRelativeDay(getDayKey(waitingDraft.createdAt), today);

  async function commitAndStartNew(action: Action): Promise<void> {
    if (await commitAction(action)) {
      setStage({ form: createNewForm(createId(), presets, new Date()) });
    }
  }

  return (
    <Screen header={{ title: 'New entry' }}>
      <Dialog
        icon="pencil-outline"
        tone="accent"
        title="You have a draft waiting"
        message={`${draftDayText}: ${formatDraftPreview(waitingDraft)}`}
        onClose={navigation.goBack}
      >
        <Button
          label="Continue draft"
          onPress={() => setStage({ form: createDraftForm(waitingDraft, presets) })}
        />
        {draftEntry && (
          <Button
            label="Save it and start a new entry"
            variant="tonal"
            onPress={() => commitAndStartNew(saveEntry(draftEntry))}
          />
        )}
        <Button
          label="Discard draft"
          variant="text"
          tone="danger"
          onPress={() => commitAndStartNew(discardDraft(waitingDraft.id))}
        />
      </Dialog>
    </Screen>
  );
}
