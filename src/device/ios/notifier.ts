import type { IosWalkRuntime } from '../../../modules/walk-runtime/types';
import type { AppLifecycle } from '../../services/appLifecycle';
import type { Notifier, WalkNotice } from '../../services/notifier';
import { getNoticeContent } from '../noticeContent';

interface NotifierDependencies {
  runtime: Pick<IosWalkRuntime, 'requestNoticeAuthorization' | 'postNotice' | 'removeNotice'>;
  appLifecycle: AppLifecycle;
}

/** iOS drops a notification posted in the foreground, so the notice follows the app's state. */
export function createLocalNotifier({ runtime, appLifecycle }: NotifierDependencies): Notifier {
  let currentNotice: WalkNotice | null = null;

  function synchronizeNotice(isForeground: boolean) {
    if (currentNotice && !isForeground) runtime.postNotice(getNoticeContent(currentNotice));
    else runtime.removeNotice();
  }

  appLifecycle.subscribe(synchronizeNotice);
  // A notice outlives a process that is killed during a walk.
  runtime.removeNotice();

  return {
    showNotice(notice) {
      if (!currentNotice) runtime.requestNoticeAuthorization();
      currentNotice = notice;
      synchronizeNotice(appLifecycle.isForeground());
    },

    hideNotice() {
      currentNotice = null;
      runtime.removeNotice();
    },
  };
}
