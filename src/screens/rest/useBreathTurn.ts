import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../application/applicationContext';
import { useIsScreenVisible } from '../../components/motion';
import type { CancelTimer, Clock } from '../../services/clock';
import { getBreathTurn, type BreathTurn } from '../../walk/breathCycle';
import type { RestState } from '../../walk/walkState';

/** Stays below the rest's duration, so that no extra turn shows before Pause returns. */
export function getRestElapsedMs(clock: Clock, rest: RestState): number {
  return Math.min(clock.getMonotonicMs() - rest.startMonotonicMs, rest.durationMs - 1);
}

/** The current turn, read from the same clock as the haptics. It sets no timer while hidden. */
export function useBreathTurn(rest: RestState): BreathTurn {
  const { clock } = useServices();
  const isScreenVisible = useIsScreenVisible();

  const subscribe = useCallback(
    (onTurn: () => void) => {
      let cancelTimer: CancelTimer | undefined;
      function scheduleNextTurn(): void {
        const elapsedMs = getRestElapsedMs(clock, rest);
        const { endMs } = getBreathTurn(elapsedMs);
        if (endMs >= rest.durationMs) return;
        cancelTimer = clock.startTimeout(endMs - elapsedMs, () => {
          scheduleNextTurn();
          onTurn();
        });
      }
      if (isScreenVisible) scheduleNextTurn();
      return () => cancelTimer?.();
    },
    [clock, isScreenVisible, rest],
  );

  const getTurnStartMs = () => getBreathTurn(getRestElapsedMs(clock, rest)).startMs;
  return getBreathTurn(useSyncExternalStore(subscribe, getTurnStartMs));
}
