import type { Clock } from '../../src/services/clock';
import type { Permissions } from '../../src/services/permissions';
import { createFakeHealthStore } from '../../test/fakes/fakeHealthStore';
import {
  createFakeHaptics,
  createFakeMusicLauncher,
  createFakeStatisticsClient,
} from '../../test/fakes/fakeOutputs';
import {
  createFakeSpeechSynthesizer,
  ENGLISH_VOICE,
  KOREAN_VOICE,
  type FakeSpeechSynthesizer,
} from '../../test/fakes/fakeSpeechSynthesizer';
import {
  createFakeAppLifecycle,
  createFakeAudioInterruptions,
  createFakeBackgroundRuntime,
} from '../../test/fakes/fakeSystem';
import { createFakeWatchCompanion } from '../../test/fakes/fakeWatchCompanion';
import type { Conditions, ConditionStore } from '../conditions';
import { createStandInPairing } from '../standIns/heartSensorPairing';

type InstalledVoices = Parameters<FakeSpeechSynthesizer['setVoices']>[0];

const INSTALLED_VOICES: Record<Conditions['voices'], InstalledVoices> = {
  both: [KOREAN_VOICE, ENGLISH_VOICE],
  korean: [KOREAN_VOICE],
  english: [ENGLISH_VOICE],
  none: [],
  networkOnly: [KOREAN_VOICE, ENGLISH_VOICE].map((voice) => ({ ...voice, isOnDevice: false })),
  loading: 'neverResolve',
  fails: 'reject',
};

/** The statuses are conditions, so the panel shows an answer and a reload keeps it. */
function createPreviewPermissions(conditionStore: ConditionStore): Permissions {
  return {
    getStatus: async (kind) => conditionStore.getState()[kind],
    async requestPermission(kind) {
      const { [kind]: status, promptResult } = conditionStore.getState();
      if (status === 'requestable') conditionStore.setState({ [kind]: promptResult });
      return conditionStore.getState()[kind];
    },
    openSystemSettings: async () => {},
  };
}

/** The services that a browser lacks, kept in step with the conditions. */
export function createPreviewFakes(clock: Clock, conditionStore: ConditionStore) {
  const fakes = {
    appLifecycle: createFakeAppLifecycle(),
    audioInterruptions: createFakeAudioInterruptions(),
    backgroundRuntime: createFakeBackgroundRuntime(),
    haptics: createFakeHaptics(clock),
    healthStore: createFakeHealthStore(),
    heartSensorPairing: createStandInPairing(clock),
    musicLauncher: createFakeMusicLauncher(),
    permissions: createPreviewPermissions(conditionStore),
    speechSynthesizer: createFakeSpeechSynthesizer(clock),
    statisticsClient: createFakeStatisticsClient(),
    watchCompanion: createFakeWatchCompanion(),
  };

  fakes.healthStore.beforeWrite = async (method) => {
    if (conditionStore.getState().healthStore === 'fails') throw new Error(`${method} was refused`);
  };

  function applyConditions(conditions: Conditions): void {
    const { appLifecycle, audioInterruptions, speechSynthesizer } = fakes;
    fakes.heartSensorPairing.setSituation(conditions.pairing);
    fakes.musicLauncher.isOffline = conditions.network === 'offline';
    fakes.watchCompanion.isSupported = conditions.appleWatch === 'supported';
    speechSynthesizer.setVoices(INSTALLED_VOICES[conditions.voices]);
    speechSynthesizer.setSpeechBehavior(conditions.speech === 'works' ? 'complete' : 'fail');

    const isCallActive = conditions.call === 'active';
    if (isCallActive !== audioInterruptions.isCallActive()) {
      audioInterruptions.setCallActive(isCallActive);
    }
    const isForeground = conditions.lock === 'unlocked';
    if (isForeground !== appLifecycle.isForeground()) appLifecycle.setForeground(isForeground);
  }

  applyConditions(conditionStore.getState());
  conditionStore.subscribe(applyConditions);
  return fakes;
}
