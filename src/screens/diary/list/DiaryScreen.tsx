import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { type ListRenderItem, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Fab } from '../../../components/common/Fab';
import { IconDisc } from '../../../components/common/IconDisc';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { DraftBanner } from '../../../components/diary/DraftBanner';
import { ListScreen } from '../../../components/screen/Screen';
import { useDiaryFilter } from '../../../contexts/DiaryFilterContext';
import { type DiaryEntry, formatEntryCount } from '../../../domain/diary/entry';
import { filterEntries } from '../../../domain/diary/filter';
import { getDayKey, getMonthStart } from '../../../domain/time';
import { useIs24HourClock } from '../../../hooks/useClock';
import { selectEntriesNewestFirst, useAppSelector } from '../../../store/selectors';
import { EntryCard } from './sections/EntryCard';
import { FilterControls } from './sections/FilterControls';
import { RecentChartCard } from './sections/RecentChartCard';
import { useListScrolling } from './useListScrolling';
import { useSearchIndexing } from './useSearchIndexing';

function getEntryMonth(entry: DiaryEntry | undefined): string | undefined {
  return entry && getMonthStart(getDayKey(entry.createdAt));
}

export function DiaryScreen(): ReactElement {
  const navigation = useNavigation();
  const is24Hour = useIs24HourClock();
  const { filter } = useDiaryFilter();
  const entries = useAppSelector(selectEntriesNewestFirst);
  const matches = useMemo(() => filterEntries(entries, filter), [entries, filter]);
  const hasEntries = entries.length > 0;
  const scrolling = useListScrolling();
  useSearchIndexing(entries);

  const startEntry = (): void => navigation.navigate('DiaryEdit');
  const renderEntry = useCallback<ListRenderItem<DiaryEntry>>(
    ({ item, index }) => (
      <EntryCard
        entry={item}
        query={filter.query}
        is24Hour={is24Hour}
        hasMonthHeading={getEntryMonth(item) !== getEntryMonth(matches[index - 1])}
      />
    ),
    [matches, filter.query, is24Hour],
  );

  const listHeader = (
    <>
      <View style={layoutStyles.stack} onLayout={scrolling.handleChartLayout}>
        <DraftBanner />
        {hasEntries && <RecentChartCard />}
      </View>
      {hasEntries && (
        <FilterControls
          matchCount={matches.length}
          entryCount={entries.length}
          onActivate={scrolling.scrollPastChart}
        />
      )}
    </>
  );
  const emptyState = hasEntries ? (
    <EmptyState
      icon="text-search"
      tone="accent"
      title="No entries match"
      message="Search looks at the words you wrote. Moods and feelings are under Filters."
    />
  ) : (
    <EmptyState
      icon="notebook-outline"
      tone="accent"
      title="No entries yet"
      message="A mood on its own is enough. Add words only if you want to."
    >
      <Button label="Write your first entry" onPress={startEntry} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={{
        title: 'Diary',
        subtitle: hasEntries ? formatEntryCount(entries.length) : 'Only on this device',
        icon: <IconDisc icon="notebook-outline" tone="accent" />,
      }}
      fab={<Fab label="New entry" onPress={startEntry} />}
      listRef={scrolling.listRef}
      list={{
        data: matches,
        renderItem: renderEntry,
        ListHeaderComponent: listHeader,
        ListEmptyComponent: emptyState,
        contentContainerStyle: { minHeight: scrolling.minContentHeight },
        onLayout: scrolling.handleListLayout,
      }}
    />
  );
}
