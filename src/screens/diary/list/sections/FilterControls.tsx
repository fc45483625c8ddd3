import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Chip } from '../../../../components/common/Chip';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { LiveRegion } from '../../../../components/common/LiveRegion';
import { SearchField } from '../../../../components/common/SearchField';
import { useDiaryFilter, useDiaryFilterActions } from '../../../../contexts/DiaryFilterContext';
import { formatEntryCount } from '../../../../domain/diary/entry';
import { describeFilter, EMPTY_FILTER, isFilterActive } from '../../../../domain/diary/filter';
import { formatInteger } from '../../../../domain/numbers';
import { useToday } from '../../../../hooks/useClock';
import { FilterPanel } from './FilterPanel';

interface Props {
  matchCount: number;
  entryCount: number;
  /** Called when the search field gains focus or the panel is toggled. */
  onActivate(): void;
}

export function FilterControls({ matchCount, entryCount, onActivate }: Props): ReactElement {
  const { filter } = useDiaryFilter();
  const { updateFilter } = useDiaryFilterActions();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const today = useToday();
  const countText = `${formatInteger(matchCount)} of ${formatEntryCount(entryCount)}`;

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <View style={styles.search}>
          <SearchField
            label="Search entries"
            value={filter.query}
            onFocus={onActivate}
            onChangeText={query => updateFilter({ query })}
          />
        </View>
        <Chip
          role="button"
          label="Filters"
          icon="tune-variant"
          isSelected={isPanelOpen || filter.moods.length + filter.tags.length > 0}
          isExpanded={isPanelOpen}
          onPress={() => {
            setIsPanelOpen(!isPanelOpen);
            onActivate();
          }}
        />
      </View>
      {isPanelOpen && <FilterPanel />}
      {isFilterActive(filter) && (
        <View style={layoutStyles.splitRow}>
          <LiveRegion text={countText} style={styles.summary}>
            <AppText preset="label">{countText}</AppText>
            <AppText preset="caption" isSecondary>
              {describeFilter(filter, today)}
            </AppText>
          </LiveRegion>
          <Button
            label="Clear filters"
            variant="tonal"
            isCompact
            onPress={() => updateFilter(EMPTY_FILTER)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: '64%' },
  summary: { flexGrow: 1, flexBasis: '55%' },
});
