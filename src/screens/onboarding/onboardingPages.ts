import type { SceneName } from '../../theme/scenes';

export const PAGE_NAMES = ['safety', 'health', 'location', 'motion'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

/** The pages move from night to dawn, and Home follows. */
export const PAGE_SCENES: Record<PageName, SceneName> = {
  safety: 'settling',
  health: 'breathSteps',
  location: 'lookAround',
  motion: 'hereNow',
};

/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 400;
