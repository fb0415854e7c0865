import { runInTransaction, type Connection } from './connection';

/** Entry N upgrades schema version N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at - start_at BETWEEN 1000 AND 43200000),
    time_zone TEXT NOT NULL,
    start_local_date TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('footsteps', 'bass', 'voices', 'impact', 'other')),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    source TEXT NOT NULL CHECK (source IN ('live', 'manual')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX events_by_start ON events (start_at);
  CREATE INDEX events_by_local_date ON events (start_local_date, start_at);
  CREATE UNIQUE INDEX events_single_open ON events ((end_at IS NULL)) WHERE end_at IS NULL;

  CREATE TABLE last_stop (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    event_id TEXT NOT NULL,
    stopped_at INTEGER NOT NULL,
    needs_end_review INTEGER NOT NULL CHECK (needs_end_review IN (0, 1))
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    default_category TEXT NOT NULL
      CHECK (default_category IN ('footsteps', 'bass', 'voices', 'impact', 'other')),
    notifications_on INTEGER NOT NULL CHECK (notifications_on IN (0, 1))
  ) STRICT;

  CREATE TABLE letter_draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT CHECK (language IN ('ja', 'en')),
    recipient TEXT CHECK (length(recipient) <= 60),
    building TEXT NOT NULL CHECK (length(building) <= 80),
    sign_off TEXT NOT NULL CHECK (length(sign_off) <= 60),
    body TEXT NOT NULL CHECK (length(body) <= 4000),
    generated_body TEXT NOT NULL,
    generated_at INTEGER NOT NULL,
    edited INTEGER NOT NULL CHECK (edited IN (0, 1))
  ) STRICT;
  `,
];

export class UnsupportedSchemaError extends Error {
  constructor(version: number) {
    super(
      `Unsupported schema version ${version}; the latest known version is ${MIGRATIONS.length}`,
    );
  }
}

export async function migrateDatabase(connection: Connection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
