import type { Player } from './expoAudioPlayers';

export interface BackgroundTasks {
  beginBackgroundTask(): number;
  endBackgroundTask(id: number): void;
}

export interface KeepAlive {
  /** Replaces the silent loop with a background task: a loop under `duckOthers` would duck music. */
  suspendLoop(): void;
  /** Starts or restarts the silent loop, and ends the background task once the loop is playing. */
  ensureLoop(): void;
  release(): void;
}

/** iOS suspends a locked app seconds after its audio stops, so silence loops between cues. */
export function createIosKeepAlive(
  backgroundTasks: BackgroundTasks,
  createSilentLoop: () => Player,
): KeepAlive {
  let silentLoop: Player | null = null;
  let taskId: number | null = null;

  function endTask(): void {
    if (taskId !== null) backgroundTasks.endBackgroundTask(taskId);
    taskId = null;
  }

  function release(): void {
    silentLoop?.release();
    silentLoop = null;
    endTask();
  }

  function suspendLoop(): void {
    const nextTaskId = backgroundTasks.beginBackgroundTask();
    release();
    taskId = nextTaskId;
  }

  function ensureLoop(): void {
    if (silentLoop?.isPlaying()) return endTask();
    taskId ??= backgroundTasks.beginBackgroundTask();
    try {
      silentLoop ??= createSilentLoop();
      silentLoop.ensureStarted();
    } catch {
      // No player could be created. The background task keeps the ticks coming, and each retries.
    }
  }

  return { suspendLoop, ensureLoop, release };
}
