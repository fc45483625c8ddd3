// Renders each SVG in this directory to a bundled JPEG.
// Run from the repository root: npx tsx scripts/illustrations/render.ts
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type JpegOptions } from 'sharp';

const SOURCE_DIRECTORY = 'scripts/illustrations';
const OUTPUT_DIRECTORY = 'src/assets/images';
const MAX_SIZE_BYTES = 300_000;
const MAX_QUALITY = 94;
// A lower quality risks banding in the gradients.
const MIN_QUALITY = 80;

// Table 4 quantises low frequencies finely, which keeps gradients smooth.
const JPEG_OPTIONS: JpegOptions = { mozjpeg: true, quantisationTable: 4 };

/** Writes the highest-quality JPEG that does not exceed `MAX_SIZE_BYTES`. */
async function renderIllustration(sourcePath: string, outputPath: string): Promise<void> {
  // Rasterise once, because the SVG filters are slow.
  const png = await sharp(sourcePath).png().toBuffer();
  for (let quality = MAX_QUALITY; quality >= MIN_QUALITY; quality -= 1) {
    const jpeg = await sharp(png)
      .jpeg({ ...JPEG_OPTIONS, quality })
      .toBuffer();
    if (jpeg.length <= MAX_SIZE_BYTES) {
      await writeFile(outputPath, jpeg);
      console.log(`${outputPath}: quality ${quality}, ${jpeg.length} bytes`);
      return;
    }
  }
  throw new Error(`${sourcePath}: JPEG exceeds ${MAX_SIZE_BYTES} bytes at quality ${MIN_QUALITY}.`);
}

async function renderIllustrations(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext === '.svg') {
      await renderIllustration(
        path.join(SOURCE_DIRECTORY, fileName),
        path.join(OUTPUT_DIRECTORY, `${name}.jpg`),
      );
    }
  }
}

renderIllustrations().catch((error: unknown): void => {
  console.error(error);
  process.exitCode = 1;
});
