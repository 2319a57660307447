import { HOME_TOURS } from './homeTours';
import { REPORT_TOURS } from './reportTours';
import { SETTINGS_TOURS } from './settingsTours';
import { WALK_TOURS } from './walkTours';

/** Every screen and state, for both `states.spec.ts` and the screenshots. */
export const TOURS = { ...HOME_TOURS, ...WALK_TOURS, ...REPORT_TOURS, ...SETTINGS_TOURS };
