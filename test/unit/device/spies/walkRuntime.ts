import { createEmitter } from '../../../fakes/emitter';

function createEvents() {
  const emitters = {
    onHeadphoneDisconnect: createEmitter(),
    onTimer: createEmitter(),
  };
  return {
    emitters,
    addListener: (eventName, listener) => ({ remove: emitters[eventName].subscribe(listener) }),
  };
}

/** Follows WalkRuntimeModule.kt, WalkService.kt and StepSensor.kt. */
export function createAndroidRuntimeSpy({ clock, appLifecycle }) {
  const { emitters, addListener } = createEvents();
  const timers = new Map();
  const state = {
    /** Null while the service is stopped. */
    notice: null,
    stepCount: null,
    isMotionGranted: true,
    isCallActive: false,
    renewalCount: 0,
  };
  const runtime = {
    addListener,
    isCallActive: () => state.isCallActive,
    scheduleTimer(timerId, delayMs) {
      const emitTimer = () => emitters.onTimer.emit({ timerId });
      timers.set(timerId, clock.startTimeout(delayMs, emitTimer));
    },
    cancelTimer: (timerId) => timers.get(timerId)(),
    startService(notice) {
      if (!appLifecycle.isForeground() && !state.notice) {
        throw new Error('Not allowed to start service: app is in background');
      }
      state.notice = notice;
    },
    updateServiceNotice: (notice) => void (state.notice &&= notice),
    renewWakeLock: () => void (state.renewalCount += 1),
    stopService: () => void (state.notice = null),
    startStepSensor: () => void (state.stepCount ??= state.isMotionGranted ? 0 : null),
    getStepCount: () => state.stepCount,
    stopStepSensor: () => void (state.stepCount = null),
  };
  return { runtime, state, emitters };
}

/** Follows WalkRuntimeModule.swift and BackgroundTasks.swift. */
export function createIosRuntimeSpy({ clock, appLifecycle }) {
  const state = { notice: null, isAuthorized: false, openTaskIds: new Set(), lastTaskId: 0 };
  const runtime = {
    beginBackgroundTask() {
      const taskId = ++state.lastTaskId;
      state.openTaskIds.add(taskId);
      clock.startTimeout(30_000, () => state.openTaskIds.delete(taskId));
      return taskId;
    },
    endBackgroundTask: (taskId) => void state.openTaskIds.delete(taskId),
    requestNoticeAuthorization: () => void (state.isAuthorized = true),
    postNotice(notice) {
      if (state.isAuthorized && !appLifecycle.isForeground()) state.notice = notice;
    },
    removeNotice: () => void (state.notice = null),
  };
  return { runtime, state };
}
