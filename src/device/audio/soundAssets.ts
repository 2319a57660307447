import type { BackgroundSound } from '../../model/sound';

/** The files come from `npm run generate:sounds`. */
export const SOUND_ASSETS: Record<BackgroundSound | 'silence', number> = {
  wind: require('../../../assets/sounds/wind.m4a'),
  rain: require('../../../assets/sounds/rain.m4a'),
  waves: require('../../../assets/sounds/waves.m4a'),
  silence: require('../../../assets/sounds/silence.m4a'),
};
