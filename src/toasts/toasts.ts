import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastId =
  | 'walkNotSaved'
  | 'walkSaved'
  | 'walkDeleted'
  | 'allDataDeleted'
  | 'deleteFailed'
  | 'settingsNotSaved'
  | 'healthPermissionRefused'
  | 'healthWriteFailed'
  | 'musicUnavailable';

export interface Toasts {
  /** The first toast of `queue` is the visible one. */
  readonly store: StoreApi<{ queue: readonly ToastId[] }>;
  /** Has no effect when `id` is already queued. */
  showToast(id: ToastId): void;
  dismissToast(id: ToastId): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ queue: readonly ToastId[] }>(() => ({ queue: [] }));
  return {
    store,
    showToast(id) {
      const { queue } = store.getState();
      if (!queue.includes(id)) store.setState({ queue: [...queue, id] });
    },
    dismissToast(id) {
      const { queue } = store.getState();
      if (queue.includes(id)) store.setState({ queue: queue.filter((other) => other !== id) });
    },
  };
}
