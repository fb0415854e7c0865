export type SqlValue = string | number | null;
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repositories call. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type Operation<Result> = (connection: Connection) => Promise<Result>;

/** The caller must have exclusive use of `connection`. */
export async function runInTransaction<Result>(
  connection: Connection,
  operation: Operation<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it may after SQLITE_FULL.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
