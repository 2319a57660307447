import * as v from 'valibot';

import { PLAYLIST_IDS } from '../content/playlists';
import { BACKGROUND_SOUNDS, VOICE_CHOICES } from '../model/sound';
import { SPACINGS, WALK_LENGTHS } from '../model/walk';

export const MIN_HR_UPPER = 90;
export const MAX_HR_UPPER = 160;

const volumeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const hrUpperSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_HR_UPPER),
  v.maxValue(MAX_HR_UPPER),
);

export const settingsSchema = v.object({
  onboardingDone: v.boolean(),
  healthWrite: v.boolean(),
  hrUpper: hrUpperSchema,
  voiceVol: volumeSchema,
  duckVol: volumeSchema,
  haptics: v.boolean(),
  analytics: v.boolean(),
  playlistId: v.picklist(PLAYLIST_IDS),
  lastLength: v.nullable(v.picklist(WALK_LENGTHS)),
  lastSpacing: v.picklist(SPACINGS),
  voice: v.picklist(VOICE_CHOICES),
  backgroundSound: v.nullable(v.picklist(BACKGROUND_SOUNDS)),
  useAppleWatch: v.boolean(),
  heartSensor: v.nullable(v.object({ id: v.string(), name: v.string() })),
  healthRefusalShown: v.boolean(),
  notificationPromptShown: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  healthWrite: true,
  hrUpper: 120,
  voiceVol: 0.8,
  duckVol: 0.3,
  haptics: true,
  analytics: true,
  playlistId: 'piano',
  lastLength: 10,
  lastSpacing: 'normal',
  voice: 'builtIn',
  backgroundSound: null,
  useAppleWatch: true,
  heartSensor: null,
  healthRefusalShown: false,
  notificationPromptShown: false,
};
