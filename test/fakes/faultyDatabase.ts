import type { Database } from '../../src/services/database';

/** Rejects every row write and commit while `isFull()`, as SQLite does on a full disk. */
export function addWriteFaults(database: Database, isFull: () => boolean): Database {
  const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL: database or disk is full'));
  return {
    execAsync: (sql) => (sql === 'COMMIT' && isFull() ? rejectWrite() : database.execAsync(sql)),
    runAsync: (sql, parameters) => (isFull() ? rejectWrite() : database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeAsync: () => database.closeAsync(),
  };
}
