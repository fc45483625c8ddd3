import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CountedTextField } from '../../../components/common/CountedTextField';
import { FieldError } from '../../../components/common/FieldError';
import { TextField } from '../../../components/common/TextField';
import { MoodPicker } from '../../../components/mood/MoodFaces';
import { MAX_NOTE_LENGTH } from '../../../domain/activities/activity';
import {
  INVALID_DURATION_MESSAGE,
  isValidDuration,
  type LogValues,
} from '../../../domain/activities/activityLog';
import { MISSING_MOOD_MESSAGE } from '../../../domain/mood';
import { SPACE } from '../../../theme/metrics';

const MOOD_FIELDS = [
  { name: 'moodBefore', label: 'Mood before' },
  { name: 'moodAfter', label: 'Mood after' },
] as const;

interface Props {
  values: LogValues;
  hasSubmitted: boolean;
  isReadOnly: boolean;
  onChange(changes: Partial<LogValues>): void;
}

export function LogFields({ values, hasSubmitted, isReadOnly, onChange }: Props): ReactElement {
  return (
    <>
      {MOOD_FIELDS.map(({ name, label }) => (
        <View key={name} style={styles.moodField}>
          <AppText preset="strong">{label}</AppText>
          <MoodPicker
            label={label}
            value={values[name]}
            onChange={mood => onChange({ [name]: mood })}
          />
          <FieldError
            message={hasSubmitted && values[name] === null ? MISSING_MOOD_MESSAGE : null}
          />
        </View>
      ))}
      <TextField
        label="Minutes (optional)"
        inputMode="numeric"
        value={values.durationText}
        error={isValidDuration(values.durationText) ? null : INVALID_DURATION_MESSAGE}
        readOnly={isReadOnly}
        onChangeText={durationText => onChange({ durationText })}
      />
      <CountedTextField
        label="Note"
        value={values.note}
        limit={MAX_NOTE_LENGTH}
        readOnly={isReadOnly}
        onChangeText={note => onChange({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  moodField: { gap: SPACE.xs },
});
