import * as ExpoAudio from 'expo-audio';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoSpeech from 'expo-speech';
import { Platform, Vibration } from 'react-native';

import { walkRuntime } from '../../../modules/walk-runtime';
import type { Services } from '../../services';
import type { AppLifecycle } from '../../services/appLifecycle';
import { createHaptics } from '../haptics';
import { CLIP_ASSETS } from './clipAssets';
import { createExpoAudioOutput } from './expoAudioOutput';
import { createExpoSpeechSynthesizer } from './expoSpeechSynthesizer';
import { SOUND_ASSETS } from './soundAssets';

export function createDeviceAudio(
  appLifecycle: AppLifecycle,
): Pick<Services, 'audioOutput' | 'haptics' | 'speechSynthesizer'> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    audioOutput: createExpoAudioOutput({
      library: ExpoAudio,
      clipAssets: CLIP_ASSETS,
      soundAssets: SOUND_ASSETS,
      backgroundTasks: platform === 'ios' ? walkRuntime : undefined,
      isCallActive: platform === 'android' ? () => walkRuntime.isCallActive() : undefined,
    }),
    haptics: createHaptics({
      library: ExpoHaptics,
      vibration: Vibration,
      platform,
      isForeground: appLifecycle.isForeground,
    }),
    speechSynthesizer: createExpoSpeechSynthesizer(ExpoSpeech, platform),
  };
}
