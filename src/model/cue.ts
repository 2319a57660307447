import type { Phase } from './walk';

export type CueKind = 'guide' | 'return' | 'slowDown' | 'feel';
export type Language = 'ko' | 'en';

export interface Cue {
  id: string;
  /** `null` for `slowDown` and `feel` cues, which can play in several phases. */
  phase: Phase | null;
  kind: CueKind;
  /** Zero-based order within settling (0–2), station (0–1) and closing (0–2); otherwise `null`. */
  step: number | null;
  textKo: string;
  textEn: string;
  audioFile: string;
  /** Length of the clip, leading and trailing silence included. */
  durationMs: number;
}

export function getCueText(cue: Cue, language: Language): string {
  return language === 'ko' ? cue.textKo : cue.textEn;
}
