import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useApplication, useWalkState } from '../../application/applicationContext';
import { isWalkInProgress } from '../walk/walkStatus';

/**
 * Makes the route follow the walk: `/walk` while one is in progress, whatever link was opened, and
 * its report once it has finished. Home stays beneath both.
 */
export function useWalkNavigation(): void {
  const { walkController } = useApplication();
  const pathname = usePathname();
  const isInProgress = useWalkState(isWalkInProgress);
  const finishedWalkId = useWalkState(({ status, walkId }) =>
    status === 'finished' ? walkId : null,
  );

  useEffect(() => {
    if (finishedWalkId !== null) {
      const reportPath = `/report/${finishedWalkId}`;
      if (pathname === reportPath) walkController.dismissFinishedWalk();
      else if (pathname === '/') router.push(reportPath);
      else router.replace(reportPath);
    } else if (isInProgress) {
      if (pathname === '/') router.push('/walk');
      else if (pathname !== '/walk') router.dismissTo('/walk');
    } else if (pathname === '/walk') {
      router.dismissTo('/');
    }
  }, [finishedWalkId, isInProgress, pathname, walkController]);
}
