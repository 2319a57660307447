import type { Language } from '../model/cue';
import type { Playback, PlaybackResult } from './audioOutput';

export interface SpeechVoice {
  id: string;
  /** BCP 47 tag, such as `ko-KR`. */
  languageTag: string;
  /** False when the voice may send the text to a server. */
  isOnDevice: boolean;
  /** Among the voices of one language, a higher value sounds more natural. */
  quality: number;
}

export interface Utterance {
  text: string;
  language: Language;
  voiceId: string;
  /** In the range 0–1. */
  volume: number;
}

/** Neither callback is guaranteed to fire. */
export interface UtteranceListener {
  onStart(): void;
  onEnd(result: PlaybackResult): void;
}

export interface SpeechSynthesizer {
  /** May reject, or stay pending while the speech engine starts. */
  listVoices(): Promise<SpeechVoice[]>;
  /** May throw. Does not duck other apps' audio. */
  speakUtterance(utterance: Utterance, listener: UtteranceListener): Playback;
}
