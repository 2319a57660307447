import type { Playback } from '../../src/services/audioOutput';
import type { CancelTimer, Clock } from '../../src/services/clock';
import type {
  SpeechSynthesizer,
  SpeechVoice,
  Utterance,
  UtteranceListener,
} from '../../src/services/speechSynthesizer';

const FAKE_SPEECH_DURATION_MS = 3000;

export const KOREAN_VOICE: SpeechVoice = {
  id: 'ko-kr-x-ism-local',
  languageTag: 'ko-KR',
  isOnDevice: true,
  quality: 1,
};
export const ENGLISH_VOICE: SpeechVoice = {
  id: 'en-us-x-sfg-local',
  languageTag: 'en-US',
  isOnDevice: true,
  quality: 1,
};

export type SpeechBehavior = 'complete' | 'fail' | 'neverStart' | 'neverEnd' | 'throwOnSpeak';

export interface SpokenUtterance extends Utterance {
  /** Monotonic time. */
  startMs: number;
  /** Monotonic time at which the utterance was released; `null` until then. */
  endMs: number | null;
}

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  readonly spokenUtterances: readonly SpokenUtterance[];
  /** A Korean and an English voice are installed at first. */
  setVoices(voices: SpeechVoice[] | 'reject' | 'neverResolve'): void;
  setSpeechBehavior(behavior: SpeechBehavior): void;
  isSpeaking(): boolean;
}

export function createFakeSpeechSynthesizer(clock: Clock): FakeSpeechSynthesizer {
  const spokenUtterances: SpokenUtterance[] = [];
  let voices: SpeechVoice[] | 'reject' | 'neverResolve' = [KOREAN_VOICE, ENGLISH_VOICE];
  let behavior: SpeechBehavior = 'complete';

  async function listVoices(): Promise<SpeechVoice[]> {
    if (voices === 'reject') throw new Error('The speech engine is not initialized');
    return voices === 'neverResolve' ? new Promise(() => {}) : voices;
  }

  function speakUtterance(utterance: Utterance, listener: UtteranceListener): Playback {
    if (behavior === 'throwOnSpeak') throw new Error(`Voice ${utterance.voiceId} is unavailable`);
    const spoken: SpokenUtterance = { ...utterance, startMs: clock.getMonotonicMs(), endMs: null };
    spokenUtterances.push(spoken);

    let cancelEnd: CancelTimer | undefined;
    if (behavior === 'complete' || behavior === 'neverEnd') listener.onStart();
    if (behavior === 'complete') {
      cancelEnd = clock.startTimeout(FAKE_SPEECH_DURATION_MS, () => listener.onEnd('completed'));
    } else if (behavior === 'fail') {
      cancelEnd = clock.startTimeout(0, () => listener.onEnd('failed'));
    }
    return {
      release() {
        cancelEnd?.();
        spoken.endMs ??= clock.getMonotonicMs();
      },
    };
  }

  return {
    listVoices,
    speakUtterance,
    spokenUtterances,
    setVoices: (nextVoices) => (voices = nextVoices),
    setSpeechBehavior: (nextBehavior) => (behavior = nextBehavior),
    isSpeaking: () => spokenUtterances.some((spoken) => spoken.endMs === null),
  };
}
