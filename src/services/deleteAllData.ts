import { deleteAllRows } from '../database/deleteAllRows';
import { countAllEvents } from '../database/eventQueries';
import { syncNotification } from './notification';
import type { AppServices } from './types';

/** Includes the open event. */
export function loadEventCount({ database }: AppServices): Promise<number> {
  return database.read(countAllEvents);
}

/** Keeps the language and appearance. If it rejects, no stored row has been deleted. */
export async function deleteAllData(services: AppServices): Promise<void> {
  // The shared files go first because they are disposable copies and cannot be rolled back.
  await services.sharing.deleteSharedFiles();
  await services.database.write(deleteAllRows);
  // secure_delete has already zeroed the rows, so a failed VACUUM only leaves the file larger.
  await services.database.vacuum().catch(services.logError);
  await syncNotification(services);
}
