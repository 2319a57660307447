import type { Database } from '../services/database';
import { runTransaction } from './transaction';

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE Walk (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    utcOffsetMinutes INTEGER NOT NULL,
    plannedMinutes INTEGER,
    spacing TEXT NOT NULL,
    status TEXT NOT NULL,
    elapsedMs INTEGER NOT NULL,
    phaseClockMs INTEGER NOT NULL,
    endRequestMs INTEGER,
    nextSlotMs INTEGER NOT NULL,
    checkpointedAt INTEGER NOT NULL,
    randomSeed INTEGER NOT NULL,
    hrUpper INTEGER NOT NULL,
    steps INTEGER,
    distanceM REAL NOT NULL,
    routeThumbnail TEXT,
    hadWatch INTEGER NOT NULL,
    mood INTEGER,
    note TEXT NOT NULL,
    healthSaved INTEGER NOT NULL,
    pendingHealthWrite TEXT,
    healthWriteFailed INTEGER NOT NULL
  );
  CREATE INDEX WalkByStart ON Walk (startedAt, id);
  CREATE INDEX UnfinishedWalk ON Walk (startedAt) WHERE endedAt IS NULL;
  CREATE INDEX PendingHealthWalk ON Walk (startedAt) WHERE pendingHealthWrite IS NOT NULL;

  CREATE TABLE PhaseSpan (
    walkId TEXT NOT NULL REFERENCES Walk (id) ON DELETE CASCADE,
    rowIndex INTEGER NOT NULL,
    phase TEXT NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    PRIMARY KEY (walkId, rowIndex)
  ) WITHOUT ROWID;

  CREATE TABLE WalkEvent (
    walkId TEXT NOT NULL REFERENCES Walk (id) ON DELETE CASCADE,
    rowIndex INTEGER NOT NULL,
    type TEXT NOT NULL,
    atMs INTEGER NOT NULL,
    value TEXT,
    PRIMARY KEY (walkId, rowIndex)
  ) WITHOUT ROWID;

  CREATE TABLE RoutePoint (
    walkId TEXT NOT NULL REFERENCES Walk (id) ON DELETE CASCADE,
    rowIndex INTEGER NOT NULL,
    tMs INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    altitudeM REAL,
    altitudeAccuracyM REAL,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (walkId, rowIndex)
  ) WITHOUT ROWID;

  CREATE TABLE HeartSample (
    walkId TEXT NOT NULL REFERENCES Walk (id) ON DELETE CASCADE,
    rowIndex INTEGER NOT NULL,
    tMs INTEGER NOT NULL,
    bpm INTEGER NOT NULL,
    PRIMARY KEY (walkId, rowIndex)
  ) WITHOUT ROWID;
  `,
];

/** Each migration is one transaction, so a failed one leaves the previous version intact. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `database user_version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runTransaction(database, () =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
