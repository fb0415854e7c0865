import type { Connection } from './connection';

const TABLES = ['events', 'last_stop', 'letter_draft', 'settings'];

/** A missing settings or letter row reads as its defaults. */
export async function deleteAllRows(connection: Connection): Promise<void> {
  for (const table of TABLES) {
    await connection.runAsync(`DELETE FROM ${table}`, []);
  }
}
