import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import type { MediaAssets } from '../src/services/services';
import { FONT_FAMILIES } from '../src/theme/typography';

const ASSET_DIRECTORY = '../src/assets/';

const assetUrls = import.meta.glob<string>('../src/assets/**/*.{otf,mp3,jpg}', {
  eager: true,
  query: '?url',
  import: 'default',
});

function getAssetUrl(path: string): string {
  const url = assetUrls[ASSET_DIRECTORY + path];
  if (url === undefined) {
    throw new RangeError(`No bundled asset has path "${path}"`);
  }
  return url;
}

export const mediaAssets: MediaAssets = { getSource: path => ({ uri: getAssetUrl(path) }) };

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(FONT_FAMILIES).map(family =>
      loadFont(family, getAssetUrl(`fonts/${family}.otf`)),
    ),
  ]);
}

/** Replaces each media URL with an in-memory copy, which opens offline as a bundled file does. */
export async function preloadMediaAssets(): Promise<void> {
  const mediaUrls = Object.entries(assetUrls).filter(([path]) => !path.endsWith('.otf'));
  await Promise.allSettled(
    mediaUrls.map(async ([path, url]) => {
      const response = await fetch(url);
      assetUrls[path] = URL.createObjectURL(await response.blob());
    }),
  );
}
