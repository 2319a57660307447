import { createWalkDraft } from '../../src/storage/walkDraft';
import { createWalkRecord } from '../../src/walk/newWalk';
import { createRouteThumbnail } from '../../src/walk/routeThumbnail';
import { WalkTimeline } from '../../src/walk/walkTimeline';
import { createVirtualClock, INITIAL_EPOCH_MS } from '../fakes/virtualClock';

const DAY_MS = 24 * 3600 * 1000;

/**
 * A walk that ran for `durationMs`, or to its planned end, through the app's own timeline.
 * `fields` are applied to the walk last.
 */
export function createEndedRecord({
  id = 'walk',
  plannedMinutes = 20,
  durationMs = plannedMinutes * 60_000,
  routePoints = [],
  heartSamples = [],
  ...fields
} = {}) {
  const randomSource = { createUuid: () => id, createSeed: () => 1 };
  const record = createWalkRecord(
    { clock: createVirtualClock(), randomSource },
    { plannedMinutes, spacing: 'normal', hrUpper: 120 },
  );
  new WalkTimeline(record).advanceTo(durationMs);
  record.routePoints = routePoints.map((point) => ({ segmentIndex: 0, ...point }));
  record.heartSamples = heartSamples;
  Object.assign(record.walk, {
    status: 'finished',
    endedAt: (fields.startedAt ?? record.walk.startedAt) + durationMs,
    routeThumbnail: createRouteThumbnail(record.routePoints),
    ...fields,
  });
  return record;
}

/** `walk-0` started on the virtual clock's first day, and each next walk one day earlier. */
export function createDailyRecords(count) {
  return Array.from({ length: count }, (_, index) =>
    createEndedRecord({ id: `walk-${index}`, startedAt: INITIAL_EPOCH_MS - index * DAY_MS }),
  );
}

export async function storeRecords({ walkArchive }, records) {
  for (const record of records) await walkArchive.saveEndedWalk(createWalkDraft(record));
}
