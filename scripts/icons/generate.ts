// Generates every icon and launch image from mark.svg. Run from the repository root.
import { writeAndroidIcons } from './android';
import { readMark } from './artwork';
import { writeIosIcons } from './ios';
import { writeJsonFile } from './output';

async function generateIcons(): Promise<void> {
  const mark = readMark();
  writeJsonFile('src/assets/mark.json', mark);
  await writeAndroidIcons(mark);
  await writeIosIcons(mark);
}

generateIcons().catch((error: unknown): void => {
  console.error(error);
  process.exitCode = 1;
});
