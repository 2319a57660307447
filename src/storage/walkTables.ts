import type { Walk } from '../model/walk';
import type { Database, SqlValue } from '../services/database';
import type { RowListChange, RowListName, RowLists } from './walkDraft';

// Table and column names come from this file and from the Walk type. Values are always bound.

const CHILD_TABLES: Record<RowListName, { table: string; columns: readonly string[] }> = {
  phaseSpans: { table: 'PhaseSpan', columns: ['phase', 'startMs', 'endMs'] },
  events: { table: 'WalkEvent', columns: ['type', 'atMs', 'value'] },
  routePoints: {
    table: 'RoutePoint',
    columns: ['tMs', 'lat', 'lon', 'accuracyM', 'altitudeM', 'altitudeAccuracyM', 'segmentIndex'],
  },
  heartSamples: { table: 'HeartSample', columns: ['tMs', 'bpm'] },
};
export const ROW_LIST_NAMES = Object.keys(CHILD_TABLES) as RowListName[];

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

type BooleanColumn = 'hadWatch' | 'healthSaved' | 'healthWriteFailed';
type WalkRow = Omit<Walk, BooleanColumn> & Record<BooleanColumn, number>;

function getSqlValues(fields: Partial<Walk>): SqlValue[] {
  return Object.values(fields).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

function formatPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join()})`;
}

export async function selectWalks(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Walk[]> {
  const rows = await database.getAllAsync<WalkRow>(`SELECT * FROM Walk ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    hadWatch: row.hadWatch === 1,
    healthSaved: row.healthSaved === 1,
    healthWriteFailed: row.healthWriteFailed === 1,
  }));
}

export async function upsertWalk(database: Database, walk: Walk): Promise<void> {
  const columns = Object.keys(walk);
  // REPLACE would cascade a delete to the child tables, and assigning `id` makes SQLite scan them.
  const assignments = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await database.runAsync(
    `INSERT INTO Walk (${columns.join()}) VALUES ${formatPlaceholders(columns.length)}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    getSqlValues(walk),
  );
}

export async function updateWalkColumns(database: Database, id: string, fields: Partial<Walk>) {
  const assignments = Object.keys(fields).map((name) => `${name} = ?`);
  const parameters = [...getSqlValues(fields), id];
  await database.runAsync(`UPDATE Walk SET ${assignments.join()} WHERE id = ?`, parameters);
}

export function selectChildRows<Name extends RowListName>(
  database: Database,
  walkId: string,
  listName: Name,
): Promise<RowLists[Name][number][]> {
  const { table, columns } = CHILD_TABLES[listName];
  const sql = `SELECT ${columns.join()} FROM ${table} WHERE walkId = ? ORDER BY rowIndex`;
  return database.getAllAsync(sql, [walkId]);
}

export async function deleteChildRows(database: Database, walkId: string, change: RowListChange) {
  const { table } = CHILD_TABLES[change.listName];
  const sql = `DELETE FROM ${table} WHERE walkId = ? AND rowIndex >= ?`;
  await database.runAsync(sql, [walkId, change.fromIndex]);
}

export async function insertChildRows(database: Database, walkId: string, change: RowListChange) {
  const { table, columns } = CHILD_TABLES[change.listName];
  const valueRows = change.rows.map((row, offset) => [
    walkId,
    change.fromIndex + offset,
    ...columns.map((name) => (row as Record<string, SqlValue>)[name] ?? null),
  ]);
  for (let start = 0; start < valueRows.length; start += MAX_ROWS_PER_INSERT) {
    const batch = valueRows.slice(start, start + MAX_ROWS_PER_INSERT);
    const placeholders = batch.map((values) => formatPlaceholders(values.length));
    await database.runAsync(
      `INSERT INTO ${table} (walkId, rowIndex, ${columns.join()}) VALUES ${placeholders.join()}`,
      batch.flat(),
    );
  }
}
