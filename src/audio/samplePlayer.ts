import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCue } from '../content/cues';
import type { Cue } from '../model/cue';
import type { BackgroundSound, VoiceChoice } from '../model/sound';
import { waitForDelay } from '../services/waiting';
import type { AudioServices, AudioSettings } from './audioDependencies';
import { FADE_IN_MS } from './backgroundLoop';
import type { CueFailure } from './cueSequence';
import { openWalkAudio, type WalkAudio } from './walkAudio';

const BACKGROUND_SAMPLE_MS = 7000;
const SAMPLE_CUE_ID = 'settling-breathe-01';

/** `currentMix` is a cue as a walk would play it, over the background sound when one is on. */
export type SampleId = VoiceChoice | BackgroundSound | 'currentMix';
export type SampleFailure = CueFailure | 'callActive';

export interface SampleState {
  playingId: SampleId | null;
  /** Outlasts its sample, until the next `playSample` or `stopSample`. */
  failure: { id: SampleId; reason: SampleFailure } | null;
}

export interface SamplePlayer {
  readonly store: StoreApi<SampleState>;
  /** Stops the sample that is playing first. */
  playSample(id: SampleId): void;
  stopSample(): void;
}

function getSampleCue(): Cue {
  const cue = getCue(SAMPLE_CUE_ID);
  if (!cue) throw new Error(`The cue table has no cue id "${SAMPLE_CUE_ID}"`);
  return cue;
}

function getSettingsOverride(id: SampleId): Partial<AudioSettings> {
  switch (id) {
    case 'currentMix':
      return {};
    case 'builtIn':
    case 'phoneKorean':
    case 'phoneEnglish':
      return { voice: id, backgroundSound: null };
    default:
      return { backgroundSound: id };
  }
}

/** Each sample is a short `WalkAudio`, so it ducks, fades and falls back exactly as a walk does. */
export function createSamplePlayer(
  services: AudioServices,
  getSettings: () => AudioSettings,
): SamplePlayer {
  const { audioInterruptions, clock } = services;
  const store = createStore<SampleState>(() => ({ playingId: null, failure: null }));
  let current: { audio: WalkAudio; abortController: AbortController } | null = null;

  function stopSample(): void {
    // No timer is involved: outside a walk, timers stop as soon as an Android app leaves the screen.
    current?.abortController.abort();
    current?.audio.closeImmediately();
    current = null;
    store.setState({ playingId: null, failure: null });
  }

  async function runSample(id: SampleId): Promise<void> {
    const settings = { ...getSettings(), ...getSettingsOverride(id) };
    const audio = openWalkAudio(services, () => settings);
    const abortController = new AbortController();
    const { signal } = abortController;
    current = { audio, abortController };
    store.setState({ playingId: id });

    audio.setPaused(false);
    if (id === settings.backgroundSound) {
      await waitForDelay(clock, BACKGROUND_SAMPLE_MS, signal);
    } else {
      if (settings.backgroundSound) await waitForDelay(clock, FADE_IN_MS, signal);
      await audio.playCue(getSampleCue(), (reason) => store.setState({ failure: { id, reason } }));
    }
    await audio.close();
    if (signal.aborted) return;
    current = null;
    store.setState({ playingId: null });
  }

  function playSample(id: SampleId): void {
    stopSample();
    if (audioInterruptions.isCallActive())
      store.setState({ failure: { id, reason: 'callActive' } });
    else void runSample(id);
  }

  return { store, playSample, stopSample };
}
