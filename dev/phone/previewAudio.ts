import * as ExpoAudio from 'expo-audio';

import { CLIP_ASSETS } from '../../src/device/audio/clipAssets';
import { createExpoAudioOutput } from '../../src/device/audio/expoAudioOutput';
import { SOUND_ASSETS } from '../../src/device/audio/soundAssets';
import type { AudioOutput, AudioSession } from '../../src/services/audioOutput';
import type { Clock } from '../../src/services/clock';
import { createFakeAudioOutput } from '../../test/fakes/fakeAudioOutput';
import type { ConditionStore } from '../conditions';

/** expo-audio drops the promise of `play()`, which rejects when a player is released as it loads. */
function ignoreAbortedPlayback(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException) || event.reason.name !== 'AbortError') return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Plays through expo-audio or through the fake, as the `audio` condition says at each sound. */
export function createPreviewAudio(
  clock: Clock,
  conditionStore: ConditionStore,
  onRealClipChange: (isPlaying: boolean) => void,
): AudioOutput {
  window.addEventListener('unhandledrejection', ignoreAbortedPlayback, { capture: true });
  const fakeOutput = createFakeAudioOutput(clock);
  const fakeSession = fakeOutput.openSession();
  const realOutput = createExpoAudioOutput({
    library: ExpoAudio,
    clipAssets: CLIP_ASSETS,
    soundAssets: SOUND_ASSETS,
  });

  function openSession(): AudioSession {
    const realSession = realOutput.openSession();
    return {
      ...realSession,
      playClip(cue, volume, onEnd) {
        const { audio } = conditionStore.getState();
        if (audio !== 'real') {
          fakeOutput.setClipBehavior(audio === 'fails' ? 'fail' : 'complete');
          return fakeSession.playClip(cue, volume, onEnd);
        }
        const playback = realSession.playClip(cue, volume, onEnd);
        onRealClipChange(true);
        return {
          release() {
            playback.release();
            onRealClipChange(false);
          },
        };
      },
      playLoop: (sound, volume) =>
        (conditionStore.getState().audio === 'real' ? realSession : fakeSession).playLoop(
          sound,
          volume,
        ),
    };
  }

  return { openSession };
}
