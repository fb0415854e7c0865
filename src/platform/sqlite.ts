import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '../database/connection';

export function openSqliteConnection(): Promise<Connection> {
  // On Android, a shared connection closes when any of its wrappers is garbage collected.
  return openDatabaseAsync('monooto.db', { useNewConnection: true });
}
