import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { layoutStyles } from '../../components/common/layoutStyles';
import { toggleItem } from '../../domain/collections';
import { FEELING_TAGS, type FeelingTag } from '../../domain/diary/entry';

interface Props {
  tags: readonly FeelingTag[];
  onChange(tags: FeelingTag[]): void;
}

export function TagPicker({ tags, onChange }: Props): ReactElement {
  return (
    <View style={layoutStyles.wrappingRow}>
      {FEELING_TAGS.map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={tag}
          isSelected={tags.includes(tag)}
          onPress={() => onChange(toggleItem(tags, tag))}
        />
      ))}
    </View>
  );
}
