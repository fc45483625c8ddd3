import { type ReactElement, useCallback, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { LeaveDialog } from '../../../components/common/ConfirmDialogs';
import { CountedTextField } from '../../../components/common/CountedTextField';
import { Screen } from '../../../components/screen/Screen';
import { formatRelativeDay } from '../../../domain/dateFormat';
import { MAX_ENTRY_LENGTH } from '../../../domain/diary/entry';
import {
  type EntryForm,
  type EntryValues,
  isFormDirty,
  toEntry,
  validateEntryForm,
} from '../../../domain/diary/entryForm';
import { EMPTY_FILTER } from '../../../domain/diary/filter';
import { getDayKey } from '../../../domain/time';
import { useToday } from '../../../hooks/useClock';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { saveEntry } from '../../../store/slices/diaryEntries';
import { useOpenDiaryList } from '../useOpenDiaryList';
import { DeleteEntryButton } from './sections/DeleteEntryButton';
import { DraftStatusLabel } from './sections/DraftStatusLabel';
import { MoodAndFeelings } from './sections/MoodAndFeelings';
import { QuotedThought } from './sections/QuotedThought';
import { WhenCard } from './sections/WhenCard';
import { useDraftAutosave } from './useDraftAutosave';

export function EntryEditor({ initialForm }: { initialForm: EntryForm }): ReactElement {
  const openDiaryList = useOpenDiaryList();
  const scrollRef = useRef<ScrollView>(null);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useLeaveGuard(isFormDirty(form));
  const autosave = useDraftAutosave(form, guard.isCommitting || guard.isLeaving);
  const { values, original } = form;
  const errors = validateEntryForm(form, new Date());
  const today = useToday();
  const day = getDayKey(values.createdAt);
  const dayText = formatRelativeDay(day, today);

  const updateValues = useCallback((changes: Partial<EntryValues>) => {
    setForm(current => ({ ...current, values: { ...current.values, ...changes } }));
  }, []);

  function submitForm(): void {
    setHasSubmitted(true);
    const entry = toEntry(form, new Date());
    if (entry) {
      autosave.cancelPendingWrite();
      // A backdated entry is not at the top of the list, so the toast says where it went.
      const message = original || day === today ? 'Entry saved' : `Entry saved: ${dayText}`;
      guard.commitAndLeave(saveEntry(entry), { message }, () =>
        openDiaryList(original ? undefined : EMPTY_FILTER),
      );
    } else if (errors.mood) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      header={{
        title: original ? 'Edit entry' : 'New entry',
        subtitle: day === today ? undefined : dayText,
      }}
      footer={<Button label="Save" isBusy={guard.isCommitting} onPress={submitForm} />}
      scrollRef={scrollRef}
    >
      <MoodAndFeelings
        mood={values.mood}
        tags={values.tags}
        moodError={hasSubmitted ? errors.mood : null}
        onChange={updateValues}
      />
      <Card>
        <QuotedThought
          thoughtId={values.quoteId}
          onRemove={() => updateValues({ quoteId: null })}
        />
        <CountedTextField
          label="What's on your mind?"
          placeholder="As much or as little as you like"
          value={values.text}
          onChangeText={text => updateValues({ text })}
          limit={MAX_ENTRY_LENGTH}
          status={<DraftStatusLabel status={autosave.status} />}
          readOnly={guard.isCommitting}
          isBorderless
          style={styles.textInput}
        />
      </Card>
      <WhenCard
        createdAt={values.createdAt}
        initialCreatedAt={form.baseline.createdAt}
        error={errors.createdAt}
        onChange={updateValues}
      />
      {original && (
        <DeleteEntryButton entry={original} guard={guard} onDelete={autosave.cancelPendingWrite} />
      )}
      <LeaveDialog guard={guard} title="Leave this entry?" onDiscard={autosave.removeDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  textInput: { minHeight: 96 },
});
