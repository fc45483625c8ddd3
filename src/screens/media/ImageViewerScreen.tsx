import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BundledImage } from '../../components/content/BundledImage';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { listMediaOfType } from '../../content/mediaItems';
import { getById } from '../../domain/collections';
import { RADIUS } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';
import { MediaTitle } from './MediaTitle';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): ReactElement {
  const image = getById(listMediaOfType('image'), route.params.id);
  return (
    <ScreenFrame header={{ title: 'Image' }} footer={<MediaTitle item={image} />}>
      <BundledImage path={image.uri} description={image.body} style={styles.image} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Extends behind the header's rounded corners.
  image: { flex: 1, marginTop: -RADIUS.sheet },
});
