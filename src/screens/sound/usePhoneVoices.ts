import { useEffect, useState } from 'react';

import { useServices } from '../../application/applicationContext';
import { selectPhoneVoice } from '../../audio/phoneVoices';
import { useIsForeground } from '../../components/useIsForeground';
import type { VoiceChoice } from '../../model/sound';
import type { SpeechVoice } from '../../services/speechSynthesizer';
import { waitForPromise } from '../../services/waiting';

/** Longer than during a walk, where a cue is waiting: a speech engine can be slow to start. */
const VOICE_CHECK_TIMEOUT_MS = 8000;

export type VoiceAvailability = 'available' | 'checking' | 'notInstalled' | 'unknown';

export interface PhoneVoices {
  getAvailability(choice: VoiceChoice): VoiceAvailability;
  retryCheck(): void;
}

/** Lists the voices again on each return to the foreground, as the user may have installed one. */
export function usePhoneVoices(isEnabled = true): PhoneVoices {
  const { clock, speechSynthesizer } = useServices();
  const isForeground = useIsForeground();
  const [voices, setVoices] = useState<SpeechVoice[] | 'checking' | 'unknown'>('checking');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    void waitForPromise({ clock, timeoutMs: VOICE_CHECK_TIMEOUT_MS, signal }, () =>
      speechSynthesizer.listVoices(),
    ).then((result) => {
      if (!signal.aborted) setVoices(Array.isArray(result) ? result : 'unknown');
    });
    return () => abortController.abort();
  }, [clock, isEnabled, isForeground, retryCount, speechSynthesizer]);

  return {
    getAvailability(choice) {
      if (choice === 'builtIn') return 'available';
      if (!Array.isArray(voices)) return voices;
      return selectPhoneVoice(voices, choice) ? 'available' : 'notInstalled';
    },
    retryCheck() {
      setVoices('checking');
      setRetryCount(retryCount + 1);
    },
  };
}
