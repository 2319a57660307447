import {
  createScriptedHeartFeed,
  type ScriptedHeartFeed,
} from '../../dev/standIns/scriptedHeartFeed';
import type { Clock } from '../../src/services/clock';
import type { HeartFeedOptions } from '../../src/services/heartFeed';

export interface FakeHeartFeed extends ScriptedHeartFeed {
  /** Delivers a sample that was taken `ageMs` ago, dated by its age as the real feed dates it. */
  emitBpm(bpm: number, ageMs: number): void;
}

export function createFakeHeartFeed(clock: Clock): FakeHeartFeed {
  const feed = createScriptedHeartFeed(clock);
  let latestOptions: HeartFeedOptions | null = null;
  return {
    ...feed,
    subscribe(options, onSample) {
      latestOptions = options;
      return feed.subscribe(options, onSample);
    },
    emitBpm(bpm, ageMs) {
      if (!latestOptions) return;
      feed.emitSample({ tMs: latestOptions.convertToElapsedMs(clock.getEpochMs() - ageMs), bpm });
    },
  };
}
