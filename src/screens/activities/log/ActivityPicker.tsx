import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { sortSummaries } from '../../../domain/activities/helpfulness';
import { selectActivitySummaries, useAppSelector } from '../../../store/selectors';
import { SPACE } from '../../../theme/metrics';

interface Props {
  /** Listed first, even when archived, so that it is visible without scrolling. */
  initialId: string;
  selectedId: string;
  onChange(activityId: string): void;
}

export function ActivityPicker({ initialId, selectedId, onChange }: Props): ReactElement {
  const summaries = useAppSelector(selectActivitySummaries);
  const options = useMemo(() => {
    const activities = sortSummaries(summaries, 'name').map(({ activity }) => activity);
    return [
      ...activities.filter(({ id }) => id === initialId),
      ...activities.filter(({ id, archived }) => id !== initialId && !archived),
    ];
  }, [summaries, initialId]);

  return (
    <View role="radiogroup" aria-label="Activity" style={styles.picker}>
      <FlatList
        horizontal
        data={options}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
        renderItem={({ item }) => (
          <Chip
            role="radio"
            label={item.name}
            isSelected={item.id === selectedId}
            onPress={() => onChange(item.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SPACE.lg },
  options: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
