import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Screen } from '../../../components/screen/Screen';
import { MEDIA_ITEMS } from '../../../content/mediaItems';
import type { MediaItem, MediaType } from '../../../domain/content/media';
import { isSameTarget } from '../../../domain/favourite';
import { useAppSelector } from '../../../store/selectors';
import { MediaSection } from './MediaSection';

type MediaFilter = MediaType | 'all' | 'favourites';

const SECTIONS: readonly { value: MediaType; label: string }[] = [
  { value: 'audio', label: 'Audio' },
  { value: 'article', label: 'Articles' },
  { value: 'image', label: 'Images' },
  { value: 'video', label: 'Videos' },
];

const FILTER_OPTIONS: readonly { value: MediaFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...SECTIONS,
  { value: 'favourites', label: 'Favourites' },
];

export function MediaScreen(): ReactElement {
  const favourites = useAppSelector(state => state.favourites);
  const [filter, setFilter] = useState<MediaFilter>('all');

  function matchesFilter(item: MediaItem): boolean {
    if (filter === 'favourites') {
      return favourites.some(favourite =>
        isSameTarget(favourite, { kind: 'media', refId: item.id }),
      );
    }
    return filter === 'all' || item.type === filter;
  }

  const items = MEDIA_ITEMS.filter(matchesFilter);
  return (
    <Screen header={{ title: 'Media' }} contentWidth="wide">
      <View role="tablist" aria-label="Type" style={layoutStyles.wrappingRow}>
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="tab"
            label={label}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </View>
      {SECTIONS.map(({ value, label }) => (
        <MediaSection key={value} title={label} items={items.filter(item => item.type === value)} />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="heart-outline"
          tone="help"
          title="No favourites yet"
          message="Tap the heart on anything that helps, to find it here next time."
        />
      )}
    </Screen>
  );
}
