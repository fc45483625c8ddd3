import type { Services } from '../services/services';
import type { Database } from './persistence/database';
import { PagedStorage } from './persistence/pagedStorage';

/**
 * Removes everything that the app keeps on the device. `database` is null after a failed load.
 * The records go last, so a failure in an earlier step leaves the diary intact.
 */
export async function eraseAllData(services: Services, database: Database | null): Promise<void> {
  await services.exportFiles.removeFiles();
  await services.reminders.cancelReminder();
  await services.errorReporter.clearReports();
  await (database ? database.eraseRecords() : new PagedStorage(services.storage).purgeAll());
}
