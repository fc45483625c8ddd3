import { APP_NAME, APP_VERSION } from '../content/appInfo';
import { toDayKey, toTimestamp } from '../domain/time';
import type { ExportFiles } from '../services/services';
import type { Database } from './persistence/database';

/** Writes every slice to one JSON file. */
export async function writeExportFile(
  exportFiles: ExportFiles,
  database: Database,
): Promise<{ uri: string; fileName: string }> {
  const state = await database.readCommittedState();
  const now = new Date();
  const fileName = `periwinkle-${toDayKey(now)}.json`;
  const data = { app: APP_NAME, appVersion: APP_VERSION, exportedAt: toTimestamp(now), ...state };
  return { uri: await exportFiles.writeFile(fileName, JSON.stringify(data, null, 2)), fileName };
}
