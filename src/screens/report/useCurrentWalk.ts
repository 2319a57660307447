import { useEffect, useState } from 'react';

import { useApplication } from '../../application/applicationContext';
import type { Walk } from '../../model/walk';

/** Follows the archive's changes to `initialWalk`. It reads the walk's row, never its route. */
export function useCurrentWalk(initialWalk: Walk): Walk {
  const { walkArchive } = useApplication();
  const [walk, setWalk] = useState(initialWalk);

  useEffect(() => {
    // After a delete or a failed read, the last known state stays on screen.
    const reloadWalk = () =>
      walkArchive.loadWalk(initialWalk.id).then(
        (loadedWalk) => loadedWalk && setWalk(loadedWalk),
        () => {},
      );
    void reloadWalk();
    return walkArchive.store.subscribe(reloadWalk);
  }, [initialWalk.id, walkArchive]);

  return walk;
}
