import type { CommonWalkRuntime } from '../../modules/walk-runtime/types';
import { SECOND_MS } from '../model/time';
import type { AudioInterruptions } from '../services/audioInterruptions';
import type { Clock } from '../services/clock';

interface AudioInterruptionsDependencies {
  runtime: Pick<CommonWalkRuntime, 'addListener' | 'isCallActive'>;
  clock: Pick<Clock, 'startInterval'>;
}

export function createAudioInterruptions({
  runtime,
  clock,
}: AudioInterruptionsDependencies): AudioInterruptions {
  return {
    isCallActive: () => runtime.isCallActive(),

    // Polled, because Android has no event for the audio mode before version 12.
    subscribeToCalls(onChange) {
      let isCallActive = runtime.isCallActive();
      return clock.startInterval(SECOND_MS, () => {
        if (runtime.isCallActive() === isCallActive) return;
        isCallActive = !isCallActive;
        onChange(isCallActive);
      });
    },

    subscribeToHeadphoneDisconnect(onDisconnect) {
      const subscription = runtime.addListener('onHeadphoneDisconnect', onDisconnect);
      return () => subscription.remove();
    },
  };
}
