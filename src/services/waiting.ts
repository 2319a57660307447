import type { Clock } from './clock';

/** Why an operation ended without its own result. `failed` means that it threw or rejected. */
export type Interruption = 'aborted' | 'failed' | 'timedOut';

export interface WaitOptions {
  clock: Pick<Clock, 'startTimeout'>;
  timeoutMs: number;
  signal?: AbortSignal;
}

type StopOperation = () => void;

/**
 * Starts an operation and resolves with its first result, or with an `Interruption`. The function
 * that `startOperation` returns is called once, synchronously with that result.
 */
export function waitForResult<Result>(
  { clock, timeoutMs, signal }: WaitOptions,
  startOperation: (settle: (result: Result | Interruption) => void) => StopOperation | void,
): Promise<Result | Interruption> {
  if (signal?.aborted) return Promise.resolve('aborted');

  return new Promise((resolve) => {
    let isSettled = false;
    let stopOperation: StopOperation | void;
    const handleAbort = () => settle('aborted');
    const cancelTimeout = clock.startTimeout(timeoutMs, () => settle('timedOut'));
    signal?.addEventListener('abort', handleAbort);

    function settle(result: Result | Interruption): void {
      if (isSettled) return;
      isSettled = true;
      cancelTimeout();
      signal?.removeEventListener('abort', handleAbort);
      resolve(result);
      stopOperation?.();
    }

    try {
      stopOperation = startOperation(settle);
      if (isSettled) stopOperation?.();
    } catch {
      settle('failed');
    }
  });
}

export function waitForPromise<Result>(
  options: WaitOptions,
  createPromise: () => Promise<Result>,
): Promise<Result | Interruption> {
  return waitForResult<Result>(options, (settle) => {
    createPromise().then(settle, () => settle('failed'));
  });
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  await waitForResult({ clock, timeoutMs: delayMs, signal }, () => {});
}
