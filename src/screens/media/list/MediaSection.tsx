import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Heading } from '../../../components/common/AppText';
import { Card, RowGroup } from '../../../components/common/Card';
import { FavouriteButton } from '../../../components/common/FavouriteButton';
import { Grid } from '../../../components/common/Grid';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Row } from '../../../components/common/Row';
import { ImageCard } from '../../../components/content/ImageCard';
import { MEDIA_ITEMS } from '../../../content/mediaItems';
import { getCyclicItem } from '../../../domain/collections';
import { formatDuration, formatReadingTime, type MediaItem } from '../../../domain/content/media';
import { useIsTwoColumn } from '../../../hooks/useLayout';
import type { ToneName } from '../../../theme/palette';
import { VideoRow } from './VideoRow';

const ROW_TONES: readonly ToneName[] = ['teal', 'blue', 'violet', 'green', 'gold'];

function MediaItemView({ item }: { item: MediaItem }): ReactElement {
  const navigation = useNavigation();
  const { id, title } = item;
  const tone = getCyclicItem(ROW_TONES, MEDIA_ITEMS.indexOf(item));
  const accessory = <FavouriteButton kind="media" refId={id} itemTitle={title} />;
  const rowProps = { title, tone, accessory };

  switch (item.type) {
    case 'audio':
      return (
        <Row
          {...rowProps}
          icon="headphones"
          subtitle={formatDuration(item.durationSec)}
          onPress={() => navigation.navigate('AudioPlayer', { id })}
        />
      );
    case 'article':
      return (
        <Row
          {...rowProps}
          icon="text-long"
          subtitle={formatReadingTime(item.body)}
          onPress={() => navigation.navigate('Article', { id })}
        />
      );
    case 'image':
      return (
        <ImageCard
          imagePath={item.uri}
          title={title}
          accessory={accessory}
          onPress={() => navigation.navigate('ImageViewer', { id })}
        />
      );
    case 'video':
      return <VideoRow video={item} tone={tone} accessory={accessory} />;
  }
}

const MediaListItem = memo(MediaItemView);

function SectionItems({ items }: { items: readonly MediaItem[] }): ReactElement {
  const isTwoColumn = useIsTwoColumn();
  const elements = items.map(item => <MediaListItem key={item.id} item={item} />);
  if (items[0]?.type === 'image') {
    return <Grid columnCount={2}>{elements}</Grid>;
  }
  if (!isTwoColumn) {
    return <RowGroup>{elements}</RowGroup>;
  }
  return (
    <Grid>
      {elements.map(element => (
        <Card key={element.key} isFlush style={layoutStyles.grow}>
          {element}
        </Card>
      ))}
    </Grid>
  );
}

export function MediaSection({
  title,
  items,
}: {
  title: string;
  items: readonly MediaItem[];
}): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <Heading style={layoutStyles.sectionHeading}>{title}</Heading>
      <SectionItems items={items} />
    </>
  );
}
