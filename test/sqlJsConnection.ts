import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { Connection, SqlParameters } from '../src/database/connection';

export interface Statement {
  sql: string;
  parameters: SqlParameters;
  returnedRowCount: number;
}

export async function createSqlJsDatabase(): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database();
}

/** Real SQLite behind expo-sqlite's methods. `sqlite` outlives the connection, as a file would. */
export function createSqlJsConnection(
  sqlite: SqlJsDatabase,
  onStatement?: (statement: Statement) => void,
): Connection {
  function executeStatement<Row>(sql: string, parameters: SqlParameters): Row[] {
    const statement = sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row);
    } finally {
      statement.free();
    }
    onStatement?.({ sql, parameters, returnedRowCount: rows.length });
    return rows;
  }

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      executeStatement(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    getFirstAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      executeStatement<Row>(sql, parameters)[0] ?? null,
    getAllAsync: async (sql, parameters) => executeStatement(sql, parameters),
    closeAsync: async () => undefined,
  };
}
