import type { LoopPlayback } from '../services/audioOutput';
import { waitForDelay, waitForPromise } from '../services/waiting';
import type { BackgroundLoop } from './backgroundLoop';
import {
  playCueClip,
  prepareUtterance,
  speakCue,
  SPEECH_LEAD_IN_MS,
  type CueContext,
} from './cueVoice';
import { tryStartLoop } from './tryStartLoop';

/** From the end of the voice to the end of ducking. */
const DUCKING_RELEASE_MS = 500;
export const SESSION_CHANGE_TIMEOUT_MS = 2000;

export type CueFailure = 'speechFailed' | 'clipFailed';

export interface CueSequence extends CueContext {
  backgroundLoop: BackgroundLoop;
  onFailure?: (failure: CueFailure) => void;
}

/** Ducks, plays the chosen voice or its fallback clip, and restores. Every step has a timeout. */
export async function runCueSequence(sequence: CueSequence): Promise<void> {
  const { clock, session, signal, settings, backgroundLoop, onFailure } = sequence;
  const { voice } = settings;
  const utterance = voice === 'builtIn' ? null : await prepareUtterance(sequence, voice);
  if (signal.aborted) return;

  // A mode change would cut the background loop, so only the loop itself is ducked while it is on.
  const shouldDuckOthers = settings.duckVol < 1 && settings.backgroundSound === null;
  backgroundLoop.setDuckLevel(settings.duckVol);
  await waitForPromise({ clock, timeoutMs: SESSION_CHANGE_TIMEOUT_MS, signal }, () =>
    session.setDucking(shouldDuckOthers),
  );

  let silence: LoopPlayback | null = null;
  let shouldPlayClip = true;
  if (utterance && !signal.aborted) {
    // Speech takes no audio focus on Android, so a silent player holds the focus for it.
    if (shouldDuckOthers) silence = tryStartLoop(session, 'silence', 1);
    await waitForDelay(clock, SPEECH_LEAD_IN_MS, signal);
    shouldPlayClip = (await speakCue(sequence, utterance)) === 'failed';
  }
  if (shouldPlayClip && voice !== 'builtIn' && !signal.aborted) onFailure?.('speechFailed');

  const clipResult = shouldPlayClip ? await playCueClip(sequence) : null;
  if (clipResult === 'failed') onFailure?.('clipFailed');

  // A completed clip has already played the release delay, as its trailing silence.
  if (clipResult !== 'completed') await waitForDelay(clock, DUCKING_RELEASE_MS);
  silence?.release();
  backgroundLoop.setDuckLevel(1);
  await waitForPromise({ clock, timeoutMs: SESSION_CHANGE_TIMEOUT_MS }, () =>
    session.setDucking(false),
  );
}
