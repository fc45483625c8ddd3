import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Heading } from '../../components/common/AppText';
import { Grid } from '../../components/common/Grid';
import { IconDisc } from '../../components/common/IconDisc';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ContentTiles } from '../../components/content/ContentTiles';
import { ImageCard } from '../../components/content/ImageCard';
import { Screen } from '../../components/screen/Screen';
import { listMediaOfType } from '../../content/mediaItems';
import { formatDuration } from '../../domain/content/media';

export function ExploreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={{
        title: 'Explore',
        subtitle: 'At your own pace',
        icon: <IconDisc icon="compass-outline" tone="accent" />,
      }}
      contentWidth="wide"
    >
      <ContentTiles />
      <Heading style={layoutStyles.sectionHeading}>A few quiet minutes</Heading>
      <Grid columnCount={2}>
        {listMediaOfType('audio').map(({ id, title, artworkUri, durationSec }) => (
          <ImageCard
            key={id}
            imagePath={artworkUri}
            title={title}
            subtitle={`Listen · ${formatDuration(durationSec)}`}
            onPress={() => navigation.navigate('AudioPlayer', { id })}
          />
        ))}
      </Grid>
    </Screen>
  );
}
