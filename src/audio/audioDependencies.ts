import type { Services } from '../services';
import type { Settings } from '../settings/settingsSchema';

export type AudioServices = Pick<
  Services,
  'audioInterruptions' | 'audioOutput' | 'clock' | 'speechSynthesizer'
>;

export type AudioSettings = Pick<Settings, 'backgroundSound' | 'duckVol' | 'voice' | 'voiceVol'>;
