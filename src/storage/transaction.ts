import type { Database } from '../services/database';

/**
 * The caller serializes access to the connection. expo-sqlite's own helpers do not fit:
 * `withExclusiveTransactionAsync` opens a second connection with foreign keys off, and
 * `withTransactionAsync` replaces the original error when its rollback fails.
 */
export async function runTransaction(
  database: Database,
  writeRows: () => Promise<unknown>,
): Promise<void> {
  try {
    await database.execAsync('BEGIN IMMEDIATE');
    await writeRows();
    await database.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
