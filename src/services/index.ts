import type { AppLifecycle } from './appLifecycle';
import type { AudioInterruptions } from './audioInterruptions';
import type { AudioOutput } from './audioOutput';
import type { BackgroundRuntime } from './backgroundRuntime';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Haptics } from './haptics';
import type { HealthStore } from './healthStore';
import type { HeartFeed } from './heartFeed';
import type { HeartSensorPairing } from './heartSensorPairing';
import type { KeyValueStore } from './keyValueStore';
import type { LocationFeed } from './locationFeed';
import type { MusicLauncher } from './musicLauncher';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { RandomSource } from './randomSource';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { StatisticsClient } from './statistics';
import type { StepCounter } from './stepCounter';
import type { WatchCompanion } from './watchCompanion';

/** Everything that the app needs from a phone. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioInterruptions: AudioInterruptions;
  audioOutput: AudioOutput;
  backgroundRuntime: BackgroundRuntime;
  clock: Clock;
  haptics: Haptics;
  healthStore: HealthStore;
  heartFeed: HeartFeed;
  heartSensorPairing: HeartSensorPairing;
  keyValueStore: KeyValueStore;
  /** BCP 47 tag of the phone's language, such as `ko-KR`. */
  languageTag: string;
  locationFeed: LocationFeed;
  musicLauncher: MusicLauncher;
  notifier: Notifier;
  openDatabase(): Promise<Database>;
  permissions: Permissions;
  randomSource: RandomSource;
  speechSynthesizer: SpeechSynthesizer;
  statisticsClient: StatisticsClient;
  stepCounter: StepCounter;
  watchCompanion: WatchCompanion;
}
