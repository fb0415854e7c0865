import { readSettings, writeSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import type { AppServices } from './types';

export function updateSettings(
  { database }: AppServices,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(async (connection) => {
    await writeSettings(connection, { ...(await readSettings(connection)), ...changes });
  });
}
