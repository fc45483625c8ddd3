import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { CountedTextField } from '../../../components/common/CountedTextField';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { TextField } from '../../../components/common/TextField';
import {
  type ActivityValues,
  CATEGORIES,
  MAX_NOTE_LENGTH,
} from '../../../domain/activities/activity';
import { CATEGORY_DETAILS } from '../categoryDetails';

interface Props extends PropsWithChildren {
  values: ActivityValues;
  nameError: string | null;
  isReadOnly: boolean;
  onChange(changes: Partial<ActivityValues>): void;
}

/** `children` appear below the name field. */
export function ActivityFields({
  values,
  nameError,
  isReadOnly,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <TextField
        label="Name"
        placeholder="Something small counts"
        value={values.name}
        error={nameError}
        readOnly={isReadOnly}
        onChangeText={name => onChange({ name })}
      />
      {children}
      <AppText preset="strong">Category</AppText>
      <View role="radiogroup" aria-label="Category" style={layoutStyles.wrappingRow}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            {...CATEGORY_DETAILS[category]}
            isSelected={category === values.category}
            onPress={() => onChange({ category })}
          />
        ))}
      </View>
      <CountedTextField
        label="Note"
        placeholder="What makes it easier to start?"
        value={values.note}
        limit={MAX_NOTE_LENGTH}
        readOnly={isReadOnly}
        onChangeText={note => onChange({ note })}
      />
    </Card>
  );
}
