import { Mutex } from 'async-mutex';
import { runInTransaction, type Connection, type Operation } from './connection';
import { migrateDatabase } from './migrations';

export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, and resolves once it is committed. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  vacuum(): Promise<void>;
}

/**
 * Runs operations one at a time on one connection, so that no read sees an uncommitted write and no
 * write lands between a check and its save. The first operation opens and migrates the database; if
 * that fails, the next operation tries again.
 */
export function createDatabase(openConnection: () => Promise<Connection>): Database {
  const mutex = new Mutex();
  let sharedConnection: Connection | null = null;

  async function openAndMigrate(): Promise<Connection> {
    const connection = await openConnection();
    try {
      // Without secure_delete, deleted text stays in the file's free pages.
      await connection.execAsync('PRAGMA secure_delete = ON');
      await migrateDatabase(connection);
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  function runExclusive<Result>(operation: Operation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      sharedConnection ??= await openAndMigrate();
      return operation(sharedConnection);
    });
  }

  return {
    read: runExclusive,
    write: (operation) => runExclusive((connection) => runInTransaction(connection, operation)),
    vacuum: () => runExclusive((connection) => connection.execAsync('VACUUM')),
  };
}
