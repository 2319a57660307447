import type { AndroidWalkRuntime } from '../../../modules/walk-runtime/types';
import type { StartTimer } from '../clock';

/** JavaScript timers stop when the activity pauses, whereas native events keep arriving. */
export function createNativeTimers(
  runtime: Pick<AndroidWalkRuntime, 'addListener' | 'scheduleTimer' | 'cancelTimer'>,
): StartTimer {
  const callbacks = new Map<number, () => void>();
  let lastTimerId = 0;

  runtime.addListener('onTimer', ({ timerId }) => {
    // Undefined when the timer was cancelled while its event was queued.
    const onTimer = callbacks.get(timerId);
    callbacks.delete(timerId);
    onTimer?.();
  });

  return (delayMs, onTimer) => {
    const timerId = ++lastTimerId;
    callbacks.set(timerId, onTimer);
    runtime.scheduleTimer(timerId, delayMs);
    return () => {
      if (callbacks.delete(timerId)) runtime.cancelTimer(timerId);
    };
  };
}
