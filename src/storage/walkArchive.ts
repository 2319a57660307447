import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../model/time';
import type { Walk, WalkRecord } from '../model/walk';
import type { CancelTimer, Clock } from '../services/clock';
import type { Toasts } from '../toasts/toasts';
import { createTaskQueue } from './taskQueue';
import { createWalkDraft, type WalkDraft } from './walkDraft';
import type { WalkCursor, WalkRepository } from './walkRepository';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface WalkArchiveState {
  /** Increases after every save, change and delete of an ended walk. */
  revision: number;
  /** Walks whose last write failed, and which are therefore held in memory. */
  unsavedWalkIds: readonly string[];
}

/**
 * The walks as the user knows them: the database, overlaid with the writes that it has not accepted
 * yet. A failed write shows one toast, stays in memory and is retried. Reads and deletes can reject.
 */
export interface WalkArchive {
  readonly store: StoreApi<WalkArchiveState>;
  /** A failure is silent, since the next checkpoint writes the same rows. */
  saveCheckpoint(draft: WalkDraft): Promise<void>;
  /** Resolves after the first attempt. `onStored` runs once, in the attempt that succeeds. */
  saveEndedWalk(draft: WalkDraft, onStored?: () => Promise<void>): Promise<void>;
  /** Changes an ended walk. Reads include the change at once, and rapid calls share one write. */
  updateWalk(id: string, fields: Partial<Walk>): Promise<void>;
  /** Resolves to true when nothing is left unsaved. */
  retryWrites(): Promise<boolean>;
  loadWalk(id: string): Promise<Walk | null>;
  loadRecord(id: string): Promise<WalkRecord | null>;
  /** Up to `limit` ended walks that are older than `cursor`, newest first, without child rows. */
  listWalks(limit: number, cursor?: WalkCursor): Promise<Walk[]>;
  listPendingHealthWalkIds(): Promise<string[]>;
  loadUnfinishedDrafts(): Promise<WalkDraft[]>;
  deleteWalk(id: string): Promise<void>;
  deleteAllWalks(): Promise<void>;
}

interface PendingWalk {
  draft: WalkDraft;
  onStored?: () => Promise<void>;
}

function compareNewestFirst(a: WalkCursor, b: WalkCursor): number {
  return b.startedAt - a.startedAt || Number(b.id > a.id) - Number(b.id < a.id);
}

export function createWalkArchive(
  repository: WalkRepository,
  clock: Clock,
  toasts: Toasts,
): WalkArchive {
  const store = createStore<WalkArchiveState>(() => ({ revision: 0, unsavedWalkIds: [] }));
  const pendingWalks = new Map<string, PendingWalk>();
  const pendingFields = new Map<string, Partial<Walk>>();
  const failedWalkIds = new Set<string>();
  const queuedCheckpoints = new Set<WalkDraft>();
  // One queue for reads and writes, so that a read finds each change in memory or in the database.
  const enqueue = createTaskQueue();
  let cancelRetry: CancelTimer | null = null;

  const applyPendingFields = (walk: Walk): Walk => ({ ...walk, ...pendingFields.get(walk.id) });

  function publishChange(): void {
    cancelRetry?.();
    cancelRetry = failedWalkIds.size > 0 ? clock.startTimeout(RETRY_DELAY_MS, retryWrites) : null;
    store.setState(({ revision }) => ({
      revision: revision + 1,
      unsavedWalkIds: [...failedWalkIds],
    }));
  }

  /** Resolves to the `onStored` callback that the caller must run, outside the queue. */
  async function writePendingChanges(id: string): Promise<PendingWalk['onStored']> {
    const pendingWalk = pendingWalks.get(id);
    const fields = pendingFields.get(id);
    if (!pendingWalk && !fields) return undefined;
    try {
      if (pendingWalk) {
        Object.assign(pendingWalk.draft.record.walk, fields);
        await repository.saveDraft(pendingWalk.draft);
      } else if (fields) {
        await repository.updateWalk(id, fields);
      }
      pendingWalks.delete(id);
      if (pendingFields.get(id) === fields) pendingFields.delete(id);
      failedWalkIds.delete(id);
      return pendingWalk?.onStored;
    } catch {
      if (!failedWalkIds.has(id)) toasts.showToast('walkNotSaved');
      failedWalkIds.add(id);
      return undefined;
    } finally {
      publishChange();
    }
  }

  async function flushWalk(id: string): Promise<void> {
    const onStored = await enqueue(() => writePendingChanges(id));
    await onStored?.();
  }

  /** A queued checkpoint reads the draft when it runs, so slow storage needs no second one. */
  async function saveCheckpoint(draft: WalkDraft): Promise<void> {
    if (queuedCheckpoints.has(draft)) return;
    queuedCheckpoints.add(draft);
    await enqueue(() => {
      queuedCheckpoints.delete(draft);
      return repository.saveDraft(draft);
    }).catch(() => {});
  }

  async function retryWrites(): Promise<boolean> {
    await Promise.all([...failedWalkIds].map(flushWalk));
    return failedWalkIds.size === 0;
  }

  async function loadWalk(id: string): Promise<Walk | null> {
    const walk = pendingWalks.get(id)?.draft.record.walk ?? (await repository.loadWalk(id));
    return walk && applyPendingFields(walk);
  }

  async function loadRecord(id: string): Promise<WalkRecord | null> {
    const record = pendingWalks.get(id)?.draft.record ?? (await repository.loadRecord(id));
    return record && { ...record, walk: applyPendingFields(record.walk) };
  }

  async function listWalks(limit: number, cursor?: WalkCursor): Promise<Walk[]> {
    const storedWalks = await repository.listEndedWalks(limit, cursor);
    const memoryWalks = [...pendingWalks.values()]
      .map(({ draft }) => draft.record.walk)
      .filter((walk) => !cursor || compareNewestFirst(cursor, walk) < 0);
    const walks = [...storedWalks, ...memoryWalks].sort(compareNewestFirst);
    return walks.slice(0, limit).map(applyPendingFields);
  }

  async function listPendingHealthWalkIds(): Promise<string[]> {
    const walks = (await repository.listPendingHealthWalks()).map(applyPendingFields);
    return walks.filter((walk) => walk.pendingHealthWrite !== null).map(({ id }) => id);
  }

  async function loadUnfinishedDrafts(): Promise<WalkDraft[]> {
    const walks = await repository.listUnfinishedWalks();
    const records = await Promise.all(walks.map(({ id }) => repository.loadRecord(id)));
    return records.flatMap((record) => (record ? createWalkDraft(record, record) : []));
  }

  async function deleteWalk(id: string): Promise<void> {
    await repository.deleteWalk(id);
    for (const collection of [pendingWalks, pendingFields, failedWalkIds]) collection.delete(id);
    publishChange();
  }

  async function deleteAllWalks(): Promise<void> {
    await repository.deleteAllWalks();
    for (const collection of [pendingWalks, pendingFields, failedWalkIds]) collection.clear();
    publishChange();
  }

  return {
    store,
    saveCheckpoint,
    saveEndedWalk(draft, onStored) {
      pendingWalks.set(draft.record.walk.id, { draft, onStored });
      return flushWalk(draft.record.walk.id);
    },
    updateWalk(id, fields) {
      pendingFields.set(id, { ...pendingFields.get(id), ...fields });
      return flushWalk(id);
    },
    retryWrites,
    loadWalk: (id) => enqueue(() => loadWalk(id)),
    loadRecord: (id) => enqueue(() => loadRecord(id)),
    listWalks: (limit, cursor) => enqueue(() => listWalks(limit, cursor)),
    listPendingHealthWalkIds: () => enqueue(listPendingHealthWalkIds),
    loadUnfinishedDrafts: () => enqueue(loadUnfinishedDrafts),
    deleteWalk: (id) => enqueue(() => deleteWalk(id)),
    deleteAllWalks: () => enqueue(deleteAllWalks),
  };
}
