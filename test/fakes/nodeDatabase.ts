import { Database as SqliteConnection } from 'node-sqlite3-wasm';

import type { Database, SqlValue } from '../../src/services/database';
import { addWriteFaults } from './faultyDatabase';

/** Real SQLite, which outlives each launch of the app as a file on a phone does. */
export interface NodeDatabase {
  isFull: boolean;
  failsToOpen: boolean;
  transactionCount: number;
  open(): Promise<Database>;
  query<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Frees the WebAssembly memory and the file lock. */
  dispose(): void;
}

/** Without `filePath`, the database is in memory. */
export function createNodeDatabase(filePath?: string): NodeDatabase {
  const connection = new SqliteConnection(filePath);
  // This SQLite build has no shared memory, so its WAL mode needs an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');

  const database: Database = {
    async execAsync(sql) {
      connection.exec(sql);
      if (sql === 'COMMIT') nodeDatabase.transactionCount += 1;
    },
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async (sql, parameters) => nodeDatabase.query(sql, parameters),
    closeAsync: async () => {},
  };

  const nodeDatabase: NodeDatabase = {
    isFull: false,
    failsToOpen: false,
    transactionCount: 0,
    async open() {
      if (nodeDatabase.failsToOpen) throw new Error('SQLITE_CANTOPEN: unable to open database');
      return addWriteFaults(database, () => nodeDatabase.isFull);
    },
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.all(sql, parameters) as Row[],
    dispose: () => connection.close(),
  };
  return nodeDatabase;
}
