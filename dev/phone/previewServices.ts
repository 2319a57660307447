import { createStore } from 'zustand/vanilla';

import type { Services } from '../../src/services';
import type { ConditionStore } from '../conditions';
import { createAcceleratedClock } from './acceleratedClock';
import { createPreviewAudio } from './previewAudio';
import { createPreviewFakes } from './previewFakes';
import { startPreviewSensors } from './previewSensors';
import { createPreviewStorage } from './previewStorage';

const LANGUAGE_TAGS = { en: 'en-US', ko: 'ko-KR' };

export function createPreviewServices(conditionStore: ConditionStore) {
  const clock = createAcceleratedClock();
  const activityStore = createStore(() => ({ isWalking: false, isRealClipPlaying: false }));

  /** A real clip takes real time, and a pause, a rest or a sheet must stay long enough to be used. */
  function updateSpeed(): void {
    const speed = Number(conditionStore.getState().speed);
    const { isWalking, isRealClipPlaying } = activityStore.getState();
    clock.setSpeed(isWalking && !isRealClipPlaying ? speed : Math.min(speed, 1));
  }

  updateSpeed();
  conditionStore.subscribe(updateSpeed);
  activityStore.subscribe(updateSpeed);

  return {
    ...createPreviewFakes(clock, conditionStore),
    ...createPreviewStorage(conditionStore),
    ...startPreviewSensors(clock, conditionStore),
    audioOutput: createPreviewAudio(clock, conditionStore, (isRealClipPlaying) =>
      activityStore.setState({ isRealClipPlaying }),
    ),
    clock,
    languageTag: LANGUAGE_TAGS[conditionStore.getState().language],
    notifier: {
      showNotice: (notice) => activityStore.setState({ isWalking: notice === 'running' }),
      hideNotice: () => activityStore.setState({ isWalking: false }),
    },
    randomSource: {
      createUuid: () => crypto.randomUUID(),
      createSeed: () => Math.floor(Math.random() * 2 ** 31),
    },
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
