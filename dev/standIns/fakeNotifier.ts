import type { Notifier, WalkNotice } from '../../src/services/notifier';

export interface FakeNotifier extends Notifier {
  /** Each shown notice, and `null` for each `hideNotice`. */
  readonly calls: (WalkNotice | null)[];
}

export function createFakeNotifier(): FakeNotifier {
  const calls: FakeNotifier['calls'] = [];
  return {
    calls,
    showNotice: (notice) => void calls.push(notice),
    hideNotice: () => void calls.push(null),
  };
}
