import type { MediaAssets } from '../services/services';

// Metro bundles an asset only for a `require` call with a literal path.
const ASSET_IDS: Record<string, number> = {
  'audio/bells.mp3': require('../assets/audio/bells.mp3'),
  'audio/rain.mp3': require('../assets/audio/rain.mp3'),
  'audio/slow_breathing.mp3': require('../assets/audio/slow_breathing.mp3'),
  'audio/waves.mp3': require('../assets/audio/waves.mp3'),
  'images/birch_path.jpg': require('../assets/images/birch_path.jpg'),
  'images/dusk_waves.jpg': require('../assets/images/dusk_waves.jpg'),
  'images/lantern_garden.jpg': require('../assets/images/lantern_garden.jpg'),
  'images/misty_hills.jpg': require('../assets/images/misty_hills.jpg'),
  'images/moonlit_lake.jpg': require('../assets/images/moonlit_lake.jpg'),
  'images/rainy_window.jpg': require('../assets/images/rainy_window.jpg'),
  'images/summer_meadow.jpg': require('../assets/images/summer_meadow.jpg'),
  'images/woodland_periwinkles.jpg': require('../assets/images/woodland_periwinkles.jpg'),
};

export const mediaAssets: MediaAssets = {
  getSource: path => {
    const assetId = ASSET_IDS[path];
    if (assetId === undefined) {
      throw new RangeError(`No bundled asset has path "${path}"`);
    }
    return assetId;
  },
};
