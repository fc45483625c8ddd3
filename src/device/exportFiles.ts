import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import type { ExportFiles } from '../services/services';

// The file provider of react-native-share exposes only the caches directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

async function removeFiles(): Promise<void> {
  // `unlink` rejects for a missing path.
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

export const exportFiles: ExportFiles = {
  removeFiles,
  writeFile: async (fileName, contents) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await removeFiles();
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, contents, 'utf8');
    return `file://${path}`;
  },
};
