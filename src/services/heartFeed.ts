import type { HeartSample } from '../model/walk';
import type { Unsubscribe } from './subscription';

export interface HeartFeedOptions {
  useAppleWatch: boolean;
  /** Id of the paired Bluetooth sensor. */
  sensorId: string | null;
  /** Converts an epoch timestamp to the walk's elapsed time, by its age at this call. */
  convertToElapsedMs(epochMs: number): number;
}

export interface HeartFeed {
  /** Returns at once and never throws. The walk validates each sample's range and age. */
  subscribe(options: HeartFeedOptions, onSample: (sample: HeartSample) => void): Unsubscribe;
}
