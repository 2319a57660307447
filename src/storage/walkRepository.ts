import type { Walk, WalkRecord } from '../model/walk';
import type { Database, SqlValue } from '../services/database';
import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';
import { getRowListChange, markChangeStored, type WalkDraft } from './walkDraft';
import * as tables from './walkTables';

export type WalkCursor = Pick<Walk, 'startedAt' | 'id'>;

/**
 * The SQL of walks. Every method rejects when the database refuses. The methods share one connection,
 * so the caller starts none while a write is in progress.
 */
export interface WalkRepository {
  /** Writes the walk and its changed rows in one transaction. */
  saveDraft(draft: WalkDraft): Promise<void>;
  /** Has no effect on a deleted walk. */
  updateWalk(id: string, fields: Partial<Walk>): Promise<void>;
  loadWalk(id: string): Promise<Walk | null>;
  loadRecord(id: string): Promise<WalkRecord | null>;
  /** Ended walks that are older than `cursor`, newest first. */
  listEndedWalks(limit: number, cursor?: WalkCursor): Promise<Walk[]>;
  /** Newest first. */
  listUnfinishedWalks(): Promise<Walk[]>;
  listPendingHealthWalks(): Promise<Walk[]>;
  deleteWalk(id: string): Promise<void>;
  deleteAllWalks(): Promise<void>;
}

const NEWEST_CURSOR: WalkCursor = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };

export async function openWalkRepository(database: Database): Promise<WalkRepository> {
  await database.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL',
  );
  await migrateDatabase(database);

  const selectWalks = (clauses: string, parameters: SqlValue[] = []) =>
    tables.selectWalks(database, clauses, parameters);

  async function saveDraft(draft: WalkDraft): Promise<void> {
    // The walk keeps running during the transaction, so everything is copied before it starts.
    const walk = { ...draft.record.walk };
    const changes = tables.ROW_LIST_NAMES.map((listName) => getRowListChange(draft, listName));
    await runTransaction(database, async () => {
      await tables.upsertWalk(database, walk);
      for (const change of changes) {
        const replacesStoredRows = change.fromIndex < draft.storedRows[change.listName].length;
        if (replacesStoredRows) await tables.deleteChildRows(database, walk.id, change);
        await tables.insertChildRows(database, walk.id, change);
      }
    });
    for (const change of changes) markChangeStored(draft, change);
  }

  async function loadWalk(id: string): Promise<Walk | null> {
    const [walk] = await selectWalks('WHERE id = ?', [id]);
    return walk ?? null;
  }

  async function loadRecord(id: string): Promise<WalkRecord | null> {
    const walk = await loadWalk(id);
    if (!walk) return null;
    return {
      walk,
      phaseSpans: await tables.selectChildRows(database, id, 'phaseSpans'),
      events: await tables.selectChildRows(database, id, 'events'),
      routePoints: await tables.selectChildRows(database, id, 'routePoints'),
      heartSamples: await tables.selectChildRows(database, id, 'heartSamples'),
    };
  }

  async function deleteWalks(clauses: string, parameters: SqlValue[]): Promise<void> {
    await runTransaction(database, () =>
      database.runAsync(`DELETE FROM Walk ${clauses}`, parameters),
    );
    // The write-ahead log holds the deleted rows until it is truncated. The delete is committed,
    // so a failure here must not be reported as a failed delete.
    await database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
  }

  return {
    saveDraft,
    updateWalk: (id, fields) =>
      runTransaction(database, () => tables.updateWalkColumns(database, id, fields)),
    loadWalk,
    loadRecord,
    listEndedWalks: (limit, { startedAt, id } = NEWEST_CURSOR) =>
      selectWalks(
        `WHERE endedAt IS NOT NULL AND (startedAt, id) < (?, ?)
         ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [startedAt, id, limit],
      ),
    listUnfinishedWalks: () => selectWalks('WHERE endedAt IS NULL ORDER BY startedAt DESC'),
    listPendingHealthWalks: () =>
      selectWalks('WHERE pendingHealthWrite IS NOT NULL ORDER BY startedAt'),
    deleteWalk: (id) => deleteWalks('WHERE id = ?', [id]),
    deleteAllWalks: () => deleteWalks('', []),
  };
}
