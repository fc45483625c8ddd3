import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/common/AppText';
import { FavouriteButton } from '../../components/common/FavouriteButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import type { MediaItem } from '../../domain/content/media';

/** An item's title, caption and heart, shared by the three viewers. */
export function MediaTitle({ item }: { item: MediaItem }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Heading preset="title">{item.title}</Heading>
        <AppText isSecondary>{item.caption}</AppText>
      </View>
      <FavouriteButton kind="media" refId={item.id} />
    </View>
  );
}
