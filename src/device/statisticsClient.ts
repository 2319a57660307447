import { SECOND_MS } from '../model/time';
import type { Clock } from '../services/clock';
import type { StatisticsClient } from '../services/statistics';
import { waitForPromise } from '../services/waiting';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

interface StatisticsClientDependencies {
  /** Nothing is sent when it is undefined or empty. */
  url: string | undefined;
  clock: Pick<Clock, 'startTimeout'>;
  fetch(url: string, request: RequestInit): Promise<unknown>;
}

export function createStatisticsClient({
  url,
  clock,
  fetch,
}: StatisticsClientDependencies): StatisticsClient {
  return {
    async postStatistics({ length, bucket, restCount }) {
      if (!url) return;

      // `AbortSignal.timeout` is a JavaScript timer, which stops on a locked Android phone.
      const abortController = new AbortController();
      // Statistics are best effort: a failed request is dropped.
      const result = await waitForPromise({ clock, timeoutMs: REQUEST_TIMEOUT_MS }, () =>
        fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ length, bucket, restCount }),
          // A cookie would link one phone's walks to each other.
          credentials: 'omit',
          signal: abortController.signal,
        }),
      );
      if (result === 'timedOut') abortController.abort();
    },
  };
}
