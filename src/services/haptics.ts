export type HapticKind = 'cue' | 'slowDown' | 'inhale' | 'exhale' | 'pause';

export interface Haptics {
  /** Never throws. The caller checks the `haptics` setting. */
  playHaptic(kind: HapticKind): void;
}
