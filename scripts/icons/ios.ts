import sharp from 'sharp';
import { createIconSvg, createLaunchMarkSvg, LAUNCH_MARK_SIZE, type Mark } from './artwork';
import { writeJsonFile, writeOutputFile } from './output';

interface CatalogImage {
  filename: string;
  idiom: string;
  scale: string;
  size?: string;
}

const APP_ICON_DIRECTORY = 'ios/Periwinkle/Images.xcassets/AppIcon.appiconset';
const LAUNCH_MARK_DIRECTORY = 'ios/Periwinkle/Images.xcassets/LaunchMark.imageset';

const APP_ICON_SIZES = [
  { idiom: 'iphone', pointSize: 20, scales: [2, 3] },
  { idiom: 'iphone', pointSize: 29, scales: [2, 3] },
  { idiom: 'iphone', pointSize: 40, scales: [2, 3] },
  { idiom: 'iphone', pointSize: 60, scales: [2, 3] },
  { idiom: 'ipad', pointSize: 20, scales: [1, 2] },
  { idiom: 'ipad', pointSize: 29, scales: [1, 2] },
  { idiom: 'ipad', pointSize: 40, scales: [1, 2] },
  { idiom: 'ipad', pointSize: 76, scales: [1, 2] },
  { idiom: 'ipad', pointSize: 83.5, scales: [2] },
  { idiom: 'ios-marketing', pointSize: 1024, scales: [1] },
];

function writeContentsJson(directory: string, images: CatalogImage[]): void {
  writeJsonFile(`${directory}/Contents.json`, { images, info: { author: 'xcode', version: 1 } });
}

async function writeAppIcons(mark: Mark): Promise<void> {
  const images: CatalogImage[] = [];
  for (const { idiom, pointSize, scales } of APP_ICON_SIZES) {
    for (const scale of scales) {
      const filename = `${idiom}-${pointSize}@${scale}x.png`;
      // iOS applies its own mask, and App Store Connect rejects an icon with an alpha channel.
      const svg = createIconSvg(mark, { size: pointSize * scale, padding: 0, cornerRadius: 0 });
      const png = await sharp(svg).removeAlpha().png().toBuffer();
      writeOutputFile(`${APP_ICON_DIRECTORY}/${filename}`, png);
      images.push({ filename, idiom, scale: `${scale}x`, size: `${pointSize}x${pointSize}` });
    }
  }
  writeContentsJson(APP_ICON_DIRECTORY, images);
}

async function writeLaunchMarks(mark: Mark): Promise<void> {
  const images: CatalogImage[] = [];
  for (const scale of [1, 2, 3]) {
    const filename = `launch-mark@${scale}x.png`;
    const svg = createLaunchMarkSvg(mark, LAUNCH_MARK_SIZE * scale);
    const png = await sharp(svg).png().toBuffer();
    writeOutputFile(`${LAUNCH_MARK_DIRECTORY}/${filename}`, png);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContentsJson(LAUNCH_MARK_DIRECTORY, images);
}

export async function writeIosIcons(mark: Mark): Promise<void> {
  await writeAppIcons(mark);
  await writeLaunchMarks(mark);
}
