import { openWalkAudio } from '../../../src/audio/walkAudio';
import { DEFAULT_SETTINGS } from '../../../src/settings/settingsSchema';
import { createFakeAudioOutput } from '../../fakes/fakeAudioOutput';
import { createFakeSpeechSynthesizer } from '../../fakes/fakeSpeechSynthesizer';
import { createFakeAudioInterruptions } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';

export const CUE = {
  id: 'feet-01',
  phase: 'feet',
  kind: 'guide',
  step: null,
  textKo: '발바닥을 느껴 보세요.',
  textEn: 'Feel your soles.',
  audioFile: 'feet-01.m4a',
  durationMs: 4000,
};
export const OTHER_CUE = { ...CUE, id: 'feet-02' };

export function createAudioServices() {
  const clock = createVirtualClock();
  return {
    clock,
    audioInterruptions: createFakeAudioInterruptions(),
    audioOutput: createFakeAudioOutput(clock),
    speechSynthesizer: createFakeSpeechSynthesizer(clock),
  };
}

/** The audio of a walk that has just started. `settings` may be mutated during the test. */
export function startWalkAudio(settingsOverride = {}, services = createAudioServices()) {
  const settings = { ...DEFAULT_SETTINGS, ...settingsOverride };
  const audio = openWalkAudio(services, () => settings);
  audio.setPaused(false);
  return { ...services, audio, settings };
}

/** `resolvedAtMs` is `null` until `promise` resolves. */
export function trackResolution(clock, promise) {
  const tracker = { resolvedAtMs: null };
  promise.then(() => (tracker.resolvedAtMs = clock.getMonotonicMs()));
  return tracker;
}
