import { randomUUID } from 'node:crypto';

import { createFakeNotifier } from '../../dev/standIns/fakeNotifier';
import { createStandInPairing } from '../../dev/standIns/heartSensorPairing';
import { createScriptedHeartFeed } from '../../dev/standIns/scriptedHeartFeed';
import type { Services } from '../../src/services';
import { createFakeAudioOutput } from './fakeAudioOutput';
import { createFakeHealthStore } from './fakeHealthStore';
import {
  createFakeHaptics,
  createFakeMusicLauncher,
  createFakeStatisticsClient,
} from './fakeOutputs';
import { createFakePermissions } from './fakePermissions';
import { createFakeLocationFeed, createFakeStepCounter } from './fakeSensors';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';
import {
  createFakeAppLifecycle,
  createFakeAudioInterruptions,
  createFakeBackgroundRuntime,
  createFakeKeyValueStore,
} from './fakeSystem';
import { createFakeWatchCompanion } from './fakeWatchCompanion';
import { createNodeDatabase } from './nodeDatabase';
import { createVirtualClock, type VirtualClock } from './virtualClock';

export interface FakeServiceOptions {
  seed?: number;
  languageTag?: string;
  databasePath?: string;
}

/** The services whose state is lost with the process. */
function createProcessServices(clock: VirtualClock) {
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioInterruptions: createFakeAudioInterruptions(),
    audioOutput: createFakeAudioOutput(clock),
    backgroundRuntime: createFakeBackgroundRuntime(),
    haptics: createFakeHaptics(clock),
    heartFeed: createScriptedHeartFeed(clock),
    heartSensorPairing: createStandInPairing(clock),
    locationFeed: createFakeLocationFeed(),
    notifier: createFakeNotifier(),
    speechSynthesizer: createFakeSpeechSynthesizer(clock),
    watchCompanion: createFakeWatchCompanion(),
  } satisfies Partial<Services>;
}

/** A phone in the foreground, with every permission granted and real SQLite. */
export function createFakeServices(options: FakeServiceOptions = {}) {
  const { seed = 1, languageTag = 'en-US', databasePath } = options;
  const clock = createVirtualClock();
  const database = createNodeDatabase(databasePath);
  const services = {
    ...createProcessServices(clock),
    clock,
    healthStore: createFakeHealthStore(),
    keyValueStore: createFakeKeyValueStore(),
    languageTag,
    musicLauncher: createFakeMusicLauncher(),
    openDatabase: database.open,
    permissions: createFakePermissions(),
    randomSource: { createUuid: (): string => randomUUID(), createSeed: () => seed },
    statisticsClient: createFakeStatisticsClient(),
    stepCounter: createFakeStepCounter(),
  } satisfies Services;
  return { ...services, database };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Stops everything that runs on `services`, and returns the services for the next launch. */
export function killProcess(services: FakeServices): FakeServices {
  services.clock.cancelAllTimers();
  return { ...services, ...createProcessServices(services.clock) };
}
