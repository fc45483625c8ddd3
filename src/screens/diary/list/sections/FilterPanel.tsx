import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Chip } from '../../../../components/common/Chip';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { Toggle } from '../../../../components/common/Toggle';
import { MOOD_ICONS } from '../../../../components/mood/moodIcons';
import { useDiaryFilter, useDiaryFilterActions } from '../../../../contexts/DiaryFilterContext';
import { toggleItem } from '../../../../domain/collections';
import { MOOD_LABELS, MOODS } from '../../../../domain/mood';
import { TagPicker } from '../../TagPicker';

const ALL_TAGS_LABEL = 'Match all chosen feelings';

export function FilterPanel(): ReactElement {
  const { moods, tags, requiresAllTags } = useDiaryFilter().filter;
  const { updateFilter } = useDiaryFilterActions();
  return (
    <Card>
      <Heading preset="label">Mood</Heading>
      <View style={layoutStyles.wrappingRow}>
        {MOODS.map(mood => (
          <Chip
            key={mood}
            role="checkbox"
            label={MOOD_LABELS[mood]}
            {...MOOD_ICONS[mood]}
            isSelected={moods.includes(mood)}
            onPress={() => updateFilter({ moods: toggleItem(moods, mood) })}
          />
        ))}
      </View>
      <Heading preset="label">Feelings</Heading>
      <TagPicker tags={tags} onChange={nextTags => updateFilter({ tags: nextTags })} />
      {tags.length >= 2 && (
        <View style={layoutStyles.row}>
          <AppText aria-hidden style={layoutStyles.fill}>
            {ALL_TAGS_LABEL}
          </AppText>
          <Toggle
            label={ALL_TAGS_LABEL}
            isOn={requiresAllTags}
            onChange={isOn => updateFilter({ requiresAllTags: isOn })}
          />
        </View>
      )}
    </Card>
  );
}
