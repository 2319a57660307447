import { getCueText, type Cue } from '../model/cue';
import type { AudioSession, PlaybackResult } from '../services/audioOutput';
import type { Utterance } from '../services/speechSynthesizer';
import { waitForPromise, waitForResult, type Interruption } from '../services/waiting';
import type { AudioServices, AudioSettings } from './audioDependencies';
import { PHONE_VOICE_LANGUAGES, selectPhoneVoice, type PhoneVoiceChoice } from './phoneVoices';

/** Added to the expected duration of a clip or utterance to give its timeout. */
const COMPLETION_MARGIN_MS = 2000;
const SPEECH_START_TIMEOUT_MS = 2000;
const VOICE_LIST_TIMEOUT_MS = 2000;
/** Equals a clip's leading silence: Bluetooth headphones drop the first syllables without it. */
export const SPEECH_LEAD_IN_MS = 500;
/** An utterance's duration is unknown, so it may take this multiple of the clip's duration. */
const SPEECH_DURATION_FACTOR = 2;

export type VoiceResult = PlaybackResult | Interruption;

export interface CueContext extends Pick<AudioServices, 'clock' | 'speechSynthesizer'> {
  session: AudioSession;
  cue: Cue;
  settings: AudioSettings;
  signal: AbortSignal;
}

export function playCueClip(context: CueContext): Promise<VoiceResult> {
  const { clock, session, cue, settings, signal } = context;
  const timeoutMs = cue.durationMs + COMPLETION_MARGIN_MS;
  return waitForResult<PlaybackResult>({ clock, timeoutMs, signal }, (settle) => {
    const clip = session.playClip(cue, settings.voiceVol, settle);
    return () => clip.release();
  });
}

/**
 * Lists the voices for every cue: given an uninstalled voice, Android speaks with its default
 * voice, which may use the network. Resolves `null` when `choice` has no on-device voice.
 */
export async function prepareUtterance(
  context: CueContext,
  choice: PhoneVoiceChoice,
): Promise<Utterance | null> {
  const { clock, speechSynthesizer, cue, settings, signal } = context;
  const voices = await waitForPromise({ clock, timeoutMs: VOICE_LIST_TIMEOUT_MS, signal }, () =>
    speechSynthesizer.listVoices(),
  );
  const voice = Array.isArray(voices) ? selectPhoneVoice(voices, choice) : undefined;
  if (!voice) return null;
  const language = PHONE_VOICE_LANGUAGES[choice];
  return {
    text: getCueText(cue, language),
    language,
    voiceId: voice.id,
    volume: settings.voiceVol,
  };
}

/** Resolves `failed` when the speech reports an error or does not start in time. */
export function speakCue(context: CueContext, utterance: Utterance): Promise<VoiceResult> {
  const { clock, speechSynthesizer, cue, signal } = context;
  const timeoutMs = cue.durationMs * SPEECH_DURATION_FACTOR + COMPLETION_MARGIN_MS;
  return waitForResult<PlaybackResult>({ clock, timeoutMs, signal }, (settle) => {
    let hasStarted = false;
    const speech = speechSynthesizer.speakUtterance(utterance, {
      onStart: () => (hasStarted = true),
      onEnd: settle,
    });
    const cancelStartTimeout = clock.startTimeout(SPEECH_START_TIMEOUT_MS, () => {
      if (!hasStarted) settle('failed');
    });
    return () => {
      cancelStartTimeout();
      speech.release();
    };
  });
}
