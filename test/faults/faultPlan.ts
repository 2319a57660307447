import * as fc from 'fast-check';

import { BACKGROUND_SOUNDS, VOICE_CHOICES } from '../../src/model/sound';
import { REST_LENGTHS, SPACINGS, WALK_LENGTHS } from '../../src/model/walk';
import { CLIP_BEHAVIORS } from '../fakes/fakeAudioOutput';
import { MINUTE } from '../support/walkHarness';

export const FAULT_PERIOD_MS = 32 * MINUTE;

// Without noBias, fast-check draws most times from the two ends of the range.
const drawInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const atMs = drawInteger(0, FAULT_PERIOD_MS / 2);
const durationMs = drawInteger(1, 4 * MINUTE);

/** Each incident is a list of actions in the format of `npm run simulate`. */
const incident = fc.oneof(
  fc.record({ atMs, durationMs }).map((pause) => [
    { atMs: pause.atMs, type: 'pause' },
    { atMs: pause.atMs + pause.durationMs, type: 'resume' },
  ]),
  fc.record({ atMs, durationMs, minutes: fc.constantFrom(...REST_LENGTHS) }).map((rest) => [
    { atMs: rest.atMs, type: 'pause' },
    { atMs: rest.atMs, type: 'rest', minutes: rest.minutes },
    { atMs: rest.atMs + rest.durationMs, type: 'resume' },
  ]),
  fc.record({ atMs, durationMs }).map((kill) => [
    { ...kill, type: 'kill' },
    { atMs: kill.atMs + kill.durationMs + 3000, type: 'resume' },
  ]),
  fc
    .record({ atMs, durationMs, type: fc.constantFrom('suspend', 'failWrites') })
    .map((fault) => [fault]),
  fc
    .record({ atMs, offsetMs: drawInteger(-180 * MINUTE, 180 * MINUTE) })
    .map((shift) => [{ ...shift, type: 'shiftWallClock' }]),
);

const deviceChange = fc.oneof(
  fc.record({ atMs, clipBehavior: fc.constantFrom(...CLIP_BEHAVIORS) }),
  fc.record({ atMs, speechBehavior: fc.constantFrom('fail', 'neverStart', 'neverEnd') }),
  fc.record({ atMs, isCallActive: fc.boolean() }),
  fc.record({ atMs, isForeground: fc.boolean() }),
  fc.record({ atMs, healthPermission: fc.constantFrom('granted', 'blocked') }),
  fc.record({ atMs, healthWriteFails: fc.boolean() }),
);

export const faultPlanArbitrary = fc.record({
  plannedMinutes: fc.constantFrom(...WALK_LENGTHS, null),
  spacing: fc.constantFrom(...SPACINGS),
  seed: fc.nat(),
  bpm: fc.constantFrom(90, 140),
  settings: fc.record({
    voice: fc.constantFrom(...VOICE_CHOICES),
    backgroundSound: fc.option(fc.constantFrom(...BACKGROUND_SOUNDS), { freq: 2 }),
  }),
  endMs: drawInteger(0, FAULT_PERIOD_MS),
  incidents: fc.array(incident, { maxLength: 10 }),
  deviceChanges: fc.array(deviceChange, { maxLength: 10 }),
});

export function applyDeviceChange(services, change) {
  if ('clipBehavior' in change) services.audioOutput.setClipBehavior(change.clipBehavior);
  if ('speechBehavior' in change)
    services.speechSynthesizer.setSpeechBehavior(change.speechBehavior);
  if ('isCallActive' in change) services.audioInterruptions.setCallActive(change.isCallActive);
  if ('isForeground' in change) services.appLifecycle.setForeground(change.isForeground);
  if ('healthPermission' in change) services.permissions.statuses.health = change.healthPermission;
  if ('healthWriteFails' in change) {
    services.healthStore.beforeWrite = async () => {
      if (change.healthWriteFails) throw new Error('The health store refused the write');
    };
  }
}
