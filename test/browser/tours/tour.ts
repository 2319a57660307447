import type { AppDriver } from '../support/appDriver';

interface StateOptions {
  /** Screenshots continue down the scroll view, as `<name>-2.png` and so on. */
  capturesAllPages?: boolean;
  /** A control is meant to be partly off screen, so the layout is not checked. */
  isSwiped?: boolean;
  /** The page's timers and frames are paused in the middle of an animation. Screenshots only. */
  isFrozen?: boolean;
}

/** Leads the app through related states, and calls `visitState` while each is on screen. */
export type Tour = (
  app: AppDriver,
  visitState: (name: string, options?: StateOptions) => Promise<void>,
) => Promise<void>;
