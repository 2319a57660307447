import { useEffect, useState } from 'react';

import { useApplication } from '../../application/applicationContext';
import { useIsScreenVisible } from '../../components/motion';
import { createWalkList, type WalkList } from './walkList';

/** A list that follows the archive while the screen is visible, and catches up on its return. */
export function useWalkList(): WalkList {
  const { walkArchive } = useApplication();
  const isScreenVisible = useIsScreenVisible();
  const [walkList] = useState(() => createWalkList(walkArchive));

  useEffect(() => {
    if (!isScreenVisible) return;
    void walkList.refreshWalks();
    return walkArchive.store.subscribe(walkList.refreshWalks);
  }, [isScreenVisible, walkArchive, walkList]);

  return walkList;
}
