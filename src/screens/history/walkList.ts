import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Walk } from '../../model/walk';
import { createTaskQueue } from '../../services/taskQueue';
import type { WalkArchive } from '../../storage/walkArchive';

export const WALK_PAGE_SIZE = 30;

export interface WalkListState {
  /** Newest first. `null` until the first page is loaded. */
  walks: Walk[] | null;
  hasNextPage: boolean;
  /** The last load failed; `walks` is what was loaded before it. */
  hasFailed: boolean;
  /** The archive's `unsavedWalkIds` when `walks` was loaded. */
  unsavedWalkIds: readonly string[];
}

/** The pages of History that are in memory. No method rejects. */
export interface WalkList {
  readonly store: StoreApi<WalkListState>;
  /** Loads the first page, or reloads every loaded page when the archive has changed since. */
  refreshWalks(): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Repeats the load that failed. */
  retryLoad(): Promise<void>;
}

export function createWalkList(walkArchive: WalkArchive): WalkList {
  const store = createStore<WalkListState>(() => ({
    walks: null,
    hasNextPage: false,
    hasFailed: false,
    unsavedWalkIds: [],
  }));
  const enqueue = createTaskQueue();
  let loadedRevision: number | null = null;

  async function reloadPages(): Promise<void> {
    const { revision, unsavedWalkIds } = walkArchive.store.getState();
    if (revision === loadedRevision) return;
    const limit = Math.max(store.getState().walks?.length ?? 0, WALK_PAGE_SIZE);
    const walks = await walkArchive.listWalks(limit);
    loadedRevision = revision;
    store.setState({
      walks,
      hasNextPage: walks.length === limit,
      hasFailed: false,
      unsavedWalkIds,
    });
  }

  async function appendPage(): Promise<void> {
    const { walks, hasNextPage } = store.getState();
    if (!walks || !hasNextPage) return;
    const page = await walkArchive.listWalks(WALK_PAGE_SIZE, walks.at(-1));
    store.setState({
      walks: [...walks, ...page],
      hasNextPage: page.length === WALK_PAGE_SIZE,
      hasFailed: false,
    });
  }

  const runLoad = (load: () => Promise<void>) =>
    enqueue(load).catch(() => store.setState({ hasFailed: true }));
  const isStale = () => walkArchive.store.getState().revision !== loadedRevision;

  return {
    store,
    refreshWalks: () => runLoad(reloadPages),
    loadNextPage: () => runLoad(appendPage),
    retryLoad: () => runLoad(isStale() ? reloadPages : appendPage),
  };
}
