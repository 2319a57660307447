import { SECOND_MS } from '../../src/model/time';
import type { HeartSample } from '../../src/model/walk';
import type { CancelTimer, Clock } from '../../src/services/clock';
import type { HeartFeed, HeartFeedOptions } from '../../src/services/heartFeed';

export interface ScriptedHeartFeed extends HeartFeed {
  /** Emits `bpm` once a second, first after one second. `null` is no watch, the default. */
  setBpm(bpm: number | null): void;
  /** Emits a sample that was taken `ageMs` ago, dated by its age as the real feed dates it. */
  emitBpm(bpm: number, ageMs: number): void;
  emitSample(sample: HeartSample): void;
  getSubscriberCount(): number;
}

interface Subscriber {
  options: HeartFeedOptions;
  onSample(sample: HeartSample): void;
}

export function createScriptedHeartFeed(clock: Clock): ScriptedHeartFeed {
  const subscribers = new Set<Subscriber>();
  let bpm: number | null = null;
  let cancelInterval: CancelTimer | null = null;

  function emitBpm(sampleBpm: number, ageMs: number): void {
    for (const { options, onSample } of subscribers) {
      onSample({ tMs: options.convertToElapsedMs(clock.getEpochMs() - ageMs), bpm: sampleBpm });
    }
  }

  function emitSteadySample(): void {
    if (bpm !== null) emitBpm(bpm, 0);
  }

  function updateInterval(): void {
    if (bpm !== null && subscribers.size > 0) {
      cancelInterval ??= clock.startInterval(SECOND_MS, emitSteadySample);
    } else {
      cancelInterval?.();
      cancelInterval = null;
    }
  }

  return {
    subscribe(options, onSample) {
      const subscriber = { options, onSample };
      subscribers.add(subscriber);
      updateInterval();
      return () => {
        subscribers.delete(subscriber);
        updateInterval();
      };
    },
    setBpm(nextBpm) {
      bpm = nextBpm;
      updateInterval();
    },
    emitBpm,
    emitSample(sample) {
      for (const { onSample } of subscribers) onSample(sample);
    },
    getSubscriberCount: () => subscribers.size,
  };
}
