import type { AndroidWalkRuntime } from '../../../modules/walk-runtime/types';
import { MINUTE_MS } from '../../model/time';
import type { AppLifecycle } from '../../services/appLifecycle';
import type { BackgroundRuntime } from '../../services/backgroundRuntime';
import type { Clock } from '../../services/clock';
import type { Notifier, WalkNotice } from '../../services/notifier';
import type { Unsubscribe } from '../../services/subscription';
import { getNoticeContent } from '../noticeContent';

/** Well inside the wake lock's timeout, which releases it if JavaScript stops renewing it. */
const WAKE_LOCK_RENEWAL_MS = MINUTE_MS;

interface ForegroundServiceDependencies {
  runtime: AndroidWalkRuntime;
  appLifecycle: AppLifecycle;
  clock: Pick<Clock, 'startInterval'>;
}

/** One object serves both interfaces, because the notice is the service's notification. */
export function createForegroundService({
  runtime,
  appLifecycle,
  clock,
}: ForegroundServiceDependencies): BackgroundRuntime & Notifier {
  let currentNotice: WalkNotice = 'running';
  let subscriptions: Unsubscribe[] = [];

  function startService() {
    runtime.startStepSensor();
    try {
      runtime.startService(getNoticeContent(currentNotice));
    } catch {
      // Android refuses a start from the background. The next foreground event retries it.
    }
  }

  return {
    start() {
      if (subscriptions.length > 0) return;
      startService();
      subscriptions = [
        clock.startInterval(WAKE_LOCK_RENEWAL_MS, () => runtime.renewWakeLock()),
        // Also applies a permission that was granted during the walk.
        appLifecycle.subscribe((isForeground) => {
          if (isForeground) startService();
        }),
      ];
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      currentNotice = 'running';
      runtime.stopService();
      runtime.stopStepSensor();
    },

    showNotice(notice) {
      currentNotice = notice;
      runtime.updateServiceNotice(getNoticeContent(notice));
    },

    hideNotice() {
      // A foreground service cannot run without its notification, which `stop` removes.
    },
  };
}
