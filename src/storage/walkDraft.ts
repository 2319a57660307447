import type { WalkRecord } from '../model/walk';

export type RowListName = Exclude<keyof WalkRecord, 'walk'>;
export type RowLists = Pick<WalkRecord, RowListName>;

/**
 * A record that is still changing, with the rows that the database already holds. Rows are never
 * mutated and each list changes only at its end, so a checkpoint costs the same in any length of walk.
 */
export interface WalkDraft {
  readonly record: WalkRecord;
  readonly storedRows: Record<RowListName, object[]>;
}

const NO_ROWS: RowLists = { phaseSpans: [], events: [], routePoints: [], heartSamples: [] };

export function createWalkDraft(record: WalkRecord, storedRows: RowLists = NO_ROWS): WalkDraft {
  return {
    record,
    storedRows: {
      phaseSpans: [...storedRows.phaseSpans],
      events: [...storedRows.events],
      routePoints: [...storedRows.routePoints],
      heartSamples: [...storedRows.heartSamples],
    },
  };
}

/** Replaces the stored rows from `fromIndex` on with `rows`. */
export interface RowListChange {
  listName: RowListName;
  fromIndex: number;
  rows: object[];
}

export function getRowListChange(draft: WalkDraft, listName: RowListName): RowListChange {
  const rows = draft.record[listName];
  const storedRows = draft.storedRows[listName];
  let fromIndex = Math.min(rows.length, storedRows.length);
  while (fromIndex > 0 && rows[fromIndex - 1] !== storedRows[fromIndex - 1]) fromIndex -= 1;
  return { listName, fromIndex, rows: rows.slice(fromIndex) };
}

export function markChangeStored(draft: WalkDraft, change: RowListChange): void {
  const storedRows = draft.storedRows[change.listName];
  storedRows.length = change.fromIndex;
  for (const row of change.rows) storedRows.push(row);
}
