import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../model/time';
import type { Walk, WalkRecord } from '../model/walk';
import type { CancelTimer, Clock } from '../services/clock';
import { createTaskQueue } from '../services/taskQueue';
import type { Toasts } from '../toasts/toasts';
import { BufferedRepository } from './bufferedRepository';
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
 * Calls run one at a time, so that a read finds each change in memory or in the database.
 */
export interface WalkArchive {
  readonly store: StoreApi<WalkArchiveState>;
  /** Writes a running walk. A failure is silent, since the next checkpoint writes the same rows. */
  saveCheckpoint(draft: WalkDraft): Promise<void>;
  /** Resolves after the first attempt. `onStored` runs once, in the attempt that succeeds. */
  saveEndedWalk(draft: WalkDraft, onStored?: () => void): Promise<void>;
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

export function createWalkArchive(
  repository: WalkRepository,
  clock: Clock,
  toasts: Toasts,
): WalkArchive {
  const store = createStore<WalkArchiveState>(() => ({ revision: 0, unsavedWalkIds: [] }));
  const bufferedRepository = new BufferedRepository(repository);
  const failedWalkIds = new Set<string>();
  const queuedCheckpoints = new Set<WalkDraft>();
  const enqueue = createTaskQueue();
  let cancelRetry: CancelTimer | null = null;

  function completeChange(): void {
    cancelRetry?.();
    cancelRetry = failedWalkIds.size > 0 ? clock.startTimeout(RETRY_DELAY_MS, retryWrites) : null;
    store.setState(({ revision }) => ({
      revision: revision + 1,
      unsavedWalkIds: [...failedWalkIds],
    }));
  }

  function flushWalk(id: string): Promise<void> {
    return enqueue(async () => {
      if (!bufferedRepository.hasChanges(id)) return;
      try {
        await bufferedRepository.writeChanges(id);
        failedWalkIds.delete(id);
      } catch {
        if (!failedWalkIds.has(id)) toasts.showToast('walkNotSaved');
        failedWalkIds.add(id);
      }
      completeChange();
    });
  }

  /** A queued checkpoint reads the draft when it runs, so slow storage needs no second one. */
  async function saveCheckpoint(draft: WalkDraft): Promise<void> {
    if (queuedCheckpoints.has(draft)) return;
    queuedCheckpoints.add(draft);
    await enqueue(async () => {
      queuedCheckpoints.delete(draft);
      // A walk that ended meanwhile lacks its thumbnail and health state until `saveEndedWalk`.
      if (draft.record.walk.endedAt === null) await repository.saveDraft(draft).catch(() => {});
    });
  }

  async function retryWrites(): Promise<boolean> {
    await Promise.all([...failedWalkIds].map(flushWalk));
    return failedWalkIds.size === 0;
  }

  async function loadUnfinishedDrafts(): Promise<WalkDraft[]> {
    const walks = await repository.listUnfinishedWalks();
    const records = await Promise.all(walks.map(({ id }) => repository.loadRecord(id)));
    return records
      .filter((record) => record !== null)
      .map((record) => createWalkDraft(record, record));
  }

  async function deleteWalk(id: string): Promise<void> {
    await bufferedRepository.deleteWalk(id);
    failedWalkIds.delete(id);
    completeChange();
  }

  async function deleteAllWalks(): Promise<void> {
    await bufferedRepository.deleteAllWalks();
    failedWalkIds.clear();
    completeChange();
  }

  return {
    store,
    saveCheckpoint,
    saveEndedWalk(draft, onStored) {
      bufferedRepository.bufferWalk(draft, onStored);
      return flushWalk(draft.record.walk.id);
    },
    updateWalk(id, fields) {
      bufferedRepository.bufferFields(id, fields);
      return flushWalk(id);
    },
    retryWrites,
    loadWalk: (id) => enqueue(() => bufferedRepository.loadWalk(id)),
    loadRecord: (id) => enqueue(() => bufferedRepository.loadRecord(id)),
    listWalks: (limit, cursor) => enqueue(() => bufferedRepository.listEndedWalks(limit, cursor)),
    listPendingHealthWalkIds: () => enqueue(() => bufferedRepository.listPendingHealthWalkIds()),
    loadUnfinishedDrafts: () => enqueue(loadUnfinishedDrafts),
    deleteWalk: (id) => enqueue(() => deleteWalk(id)),
    deleteAllWalks: () => enqueue(deleteAllWalks),
  };
}
