import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';

interface Props {
  /** Relative to src/assets. */
  path: string;
  /** The accessible name. Without it, the image is decorative. */
  description?: string;
  style: StyleProp<ViewStyle>;
}

// The wrapper sets the size, because a bundled Image defaults to its file's own dimensions.
export function BundledImage({ path, description, style }: Props): ReactElement {
  const { mediaAssets } = useServices();
  const isDescribed = description !== undefined;
  return (
    <View
      accessible={isDescribed}
      role={isDescribed ? 'img' : undefined}
      aria-label={description}
      style={[styles.frame, style]}
    >
      <Image
        aria-hidden
        source={mediaAssets.getSource(path)}
        resizeMode="cover"
        // Android otherwise decodes the full-size bitmap for each thumbnail.
        resizeMethod="resize"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
