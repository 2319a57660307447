import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlannedMinutes, RestMinutes, Spacing, WalkRecord } from '../model/walk';
import type { Services } from '../services';
import type { SettingsController } from '../settings/settingsController';
import type { WalkArchive } from '../storage/walkArchive';
import { createWalkDraft, type WalkDraft } from '../storage/walkDraft';
import type { HealthExporter } from './healthExporter';
import { createWalkRecord } from './newWalk';
import { createRouteThumbnail } from './routeThumbnail';
import { RunningWalk } from './runningWalk';
import { abandonWalk, isRecoverable, reopenOnPause } from './walkRecovery';
import { IDLE_WALK_STATE, type WalkState } from './walkState';
import { getWalkStatistics } from './walkStatistics';

/** An action that does not apply in the current status is ignored. */
export interface WalkController {
  readonly store: StoreApi<WalkState>;
  startWalk(plannedMinutes: PlannedMinutes, spacing: Spacing): void;
  pauseWalk(): void;
  resumeWalk(): void;
  startRest(minutes: RestMinutes): void;
  skipRest(): void;
  endWalk(): void;
  /** Returns from `finished` to `idle`, once the report is open. */
  dismissFinishedWalk(): void;
  /** Reopens the walk that a kill interrupted, or marks it abandoned. Call once, at launch. */
  recoverWalk(): Promise<void>;
}

interface WalkControllerDependencies {
  services: Services;
  settings: SettingsController;
  walkArchive: WalkArchive;
  healthExporter: HealthExporter;
}

export function createWalkController(dependencies: WalkControllerDependencies): WalkController {
  const { services, settings, walkArchive, healthExporter } = dependencies;
  const store = createStore<WalkState>(() => IDLE_WALK_STATE);
  let state = IDLE_WALK_STATE;
  /** The running walk, or the last finished one, which ignores every action. */
  let currentWalk: RunningWalk | null = null;

  /** The store is left alone in the background, so that a locked phone renders nothing. */
  function publishState(nextState: WalkState): void {
    state = nextState;
    if (services.appLifecycle.isForeground()) store.setState(state, true);
  }

  services.appLifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    currentWalk?.update();
    publishState(state);
  });

  /** Runs only once the final state is stored, so that a kill cannot make it run twice. */
  async function shareFinishedWalk(record: WalkRecord): Promise<void> {
    void healthExporter.exportPendingWalks();
    if (settings.getSettings().analytics) {
      await services.statisticsClient.postStatistics(getWalkStatistics(record));
    }
  }

  async function completeWalk(draft: WalkDraft, finishedWalk: RunningWalk): Promise<void> {
    const { walk, routePoints } = draft.record;
    walk.routeThumbnail = createRouteThumbnail(routePoints);
    if (settings.getSettings().healthWrite && walk.elapsedMs > 0) {
      walk.pendingHealthWrite = 'workout';
    }
    let sharing = Promise.resolve();
    const saving = walkArchive.saveEndedWalk(draft, () => {
      sharing = shareFinishedWalk(draft.record);
    });
    publishState({ ...state, status: 'finished', pauseReason: null, rest: null });
    // Closing stops the background runtime, which the save and the statistics post still need.
    await saving;
    await sharing;
    await finishedWalk.feedback.close();
  }

  function runWalk(draft: WalkDraft): void {
    // The previous walk may still hold the audio session while it posts its statistics.
    currentWalk?.feedback.release();
    const runningWalk: RunningWalk = new RunningWalk(draft.record, {
      services,
      getSettings: settings.getSettings,
      onCheckpoint: () => void walkArchive.saveCheckpoint(draft),
      onStateChange: publishState,
      onFinish: () => void completeWalk(draft, runningWalk),
    });
    currentWalk = runningWalk;
  }

  function startWalk(plannedMinutes: PlannedMinutes, spacing: Spacing): void {
    if (state.status !== 'idle' && state.status !== 'finished') return;
    const { hrUpper } = settings.getSettings();
    runWalk(createWalkDraft(createWalkRecord(services, { plannedMinutes, spacing, hrUpper })));
  }

  async function recoverWalk(): Promise<void> {
    const drafts = await walkArchive.loadUnfinishedDrafts();
    const epochMs = services.clock.getEpochMs();
    for (const [index, draft] of drafts.entries()) {
      const isNewest = index === 0;
      if (isNewest && isRecoverable(draft.record.walk, epochMs)) {
        reopenOnPause(draft.record, epochMs);
        runWalk(draft);
      } else {
        abandonWalk(draft.record);
        void walkArchive.saveEndedWalk(draft);
      }
    }
  }

  return {
    store,
    startWalk,
    pauseWalk: () => currentWalk?.pause('user'),
    resumeWalk: () => currentWalk?.resume(),
    startRest: (minutes) => currentWalk?.startRest(minutes),
    skipRest: () => currentWalk?.skipRest(),
    endWalk: () => currentWalk?.end(),
    dismissFinishedWalk() {
      if (state.status === 'finished') publishState(IDLE_WALK_STATE);
    },
    recoverWalk,
  };
}
