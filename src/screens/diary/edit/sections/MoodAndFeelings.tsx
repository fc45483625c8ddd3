import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { FieldError } from '../../../../components/common/FieldError';
import { HelpSheet } from '../../../../components/help/HelpSheet';
import { MoodPicker } from '../../../../components/mood/MoodFaces';
import type { EntryValues } from '../../../../domain/diary/entryForm';
import { SPACE } from '../../../../theme/metrics';
import { TagPicker } from '../../TagPicker';

const MOOD_QUESTION = 'How do you feel?';

interface Props extends Pick<EntryValues, 'mood' | 'tags'> {
  moodError: string | null;
  onChange(changes: Partial<EntryValues>): void;
}

function SupportLink(): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <Button
        label="That sounds hard. Talk to someone"
        trailingIcon="chevron-right"
        variant="text"
        tone="violet"
        isCompact
        onPress={() => setIsHelpOpen(true)}
        style={styles.supportLink}
      />
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

function MoodAndFeelingsCards({ mood, tags, moodError, onChange }: Props): ReactElement {
  return (
    <>
      <Card title={MOOD_QUESTION}>
        <MoodPicker
          label={MOOD_QUESTION}
          value={mood}
          onChange={value => onChange({ mood: value })}
        />
        <FieldError message={moodError} />
        {mood === 1 && <SupportLink />}
      </Card>
      <Card title="Feelings">
        <TagPicker tags={tags} onChange={value => onChange({ tags: value })} />
      </Card>
    </>
  );
}

/** Memoised, so that a keystroke in the text field does not render these controls. */
export const MoodAndFeelings = memo(MoodAndFeelingsCards);

const styles = StyleSheet.create({
  supportLink: { margin: -SPACE.sm, paddingHorizontal: 0 },
});
