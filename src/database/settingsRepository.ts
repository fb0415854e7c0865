import type { Category } from '../domain/noiseEvent';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Connection } from './connection';

export async function readSettings(connection: Connection): Promise<Settings> {
  const row = await connection.getFirstAsync<{
    defaultCategory: Category;
    notificationsOn: number;
  }>(
    `SELECT default_category AS defaultCategory, notifications_on AS notificationsOn
     FROM settings WHERE id = 1`,
    [],
  );
  return row ? { ...row, notificationsOn: row.notificationsOn === 1 } : DEFAULT_SETTINGS;
}

export async function writeSettings(connection: Connection, settings: Settings): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO settings (id, default_category, notifications_on) VALUES (1, ?, ?)',
    [settings.defaultCategory, Number(settings.notificationsOn)],
  );
}
