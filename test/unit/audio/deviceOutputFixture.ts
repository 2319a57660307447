import { createExpoAudioOutput } from '../../../src/device/audio/expoAudioOutput';
import { createAudioServices, CUE, startWalkAudio } from './audioFixture';
import { createExpoAudioSpy } from './expoAudioSpy';

export const ASSETS = { clip: 1, silence: 2, wind: 3, rain: 4, waves: 5 };
/** Longer than any session change on the spy. */
export const SETTLE_MS = 100;

export function createDeviceServices(platform) {
  const services = createAudioServices();
  const spy = createExpoAudioSpy(platform, services);
  const audioOutput = createExpoAudioOutput({
    library: spy.library,
    clipAssets: { [CUE.id]: ASSETS.clip },
    soundAssets: ASSETS,
    backgroundTasks: platform === 'ios' ? spy.backgroundTasks : undefined,
    isCallActive: platform === 'android' ? services.audioInterruptions.isCallActive : undefined,
  });
  return { ...services, audioOutput, spy };
}

/** A walk on the real adapter, with the session already open and `spy.calls` empty. */
export async function startDeviceWalk(platform, settingsOverride = {}) {
  const walk = startWalkAudio(settingsOverride, createDeviceServices(platform));
  await walk.clock.advanceBy(SETTLE_MS);
  walk.spy.calls.length = 0;
  return walk;
}

/** Returns the clip's player spy. */
export async function startCue({ audio, clock, spy }) {
  audio.playCue(CUE);
  await clock.advanceBy(SETTLE_MS);
  return spy.getPlayers(ASSETS.clip).at(-1);
}
