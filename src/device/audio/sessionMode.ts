import type * as ExpoAudio from 'expo-audio';

export type SessionLibrary = Pick<typeof ExpoAudio, 'setAudioModeAsync' | 'setIsAudioActiveAsync'>;
export type SessionMode = 'inactive' | 'mixWithOthers' | 'duckOthers';

export interface SessionModeController {
  /** Calls must not overlap. Never rejects: a failed step leaves `isApplied(mode)` false. */
  applyMode(mode: SessionMode): Promise<void>;
  isApplied(mode: SessionMode): boolean;
  /** Makes `isApplied` false until the next `applyMode`. */
  invalidateMode(): void;
  /** False when a player would stop other apps' audio, or duck it although `mode` does not. */
  canPlayIn(mode: SessionMode): boolean;
}

/** expo-audio resets every omitted field to its default. */
const AUDIO_MODE: Omit<ExpoAudio.AudioMode, 'interruptionMode'> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};

/** iOS rejects a deactivation as busy while a player is still stopping, so a step gets one retry. */
function attemptStep(runStep: () => Promise<void>): Promise<boolean> {
  return runStep()
    .catch(runStep)
    .then(
      () => true,
      () => false,
    );
}

/**
 * Both platforms take the same three steps. Deactivation ends ducking on iOS, and abandons audio
 * focus on Android even after a failed clip. Android ignores `play()` until the reactivation.
 */
export function createSessionModeController(
  library: SessionLibrary,
  isCallActive?: () => boolean,
): SessionModeController {
  let appliedMode: SessionMode | null = 'inactive';
  let interruptionMode: ExpoAudio.InterruptionMode | null = null;

  const setActive = (isActive: boolean) =>
    attemptStep(() => library.setIsAudioActiveAsync(isActive));

  function canPlayIn(mode: SessionMode): boolean {
    if (mode === 'inactive') return false;
    return interruptionMode === mode || interruptionMode === 'mixWithOthers';
  }

  async function setInterruptionMode(nextMode: ExpoAudio.InterruptionMode): Promise<boolean> {
    if (interruptionMode === nextMode) return true;
    // On Android, `setAudioModeAsync` also turns the speakerphone on.
    if (isCallActive?.()) return false;
    const isSet = await attemptStep(() =>
      library.setAudioModeAsync({ ...AUDIO_MODE, interruptionMode: nextMode }),
    );
    if (isSet) interruptionMode = nextMode;
    return isSet;
  }

  async function applyMode(mode: SessionMode): Promise<void> {
    const isDeactivated = appliedMode === 'inactive' || (await setActive(false));

    // An inactive session is left mixable: expo-audio reactivates it after any iOS interruption.
    const isConfigured = await setInterruptionMode(mode === 'duckOthers' ? mode : 'mixWithOthers');

    const isActivated = !canPlayIn(mode) || (await setActive(true));
    appliedMode = isDeactivated && isConfigured && isActivated ? mode : null;
  }

  return {
    applyMode,
    canPlayIn,
    isApplied: (mode) => appliedMode === mode,
    invalidateMode: () => void (appliedMode = null),
  };
}
