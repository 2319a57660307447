import type { PlannedMinutes } from '../model/walk';

export interface WalkStatistics {
  length: PlannedMinutes;
  bucket: '<5' | '5-15' | '15-30' | '>30';
  restCount: number;
}

export interface StatisticsClient {
  /** Resolves within 5 s, delivered or not, and never retries. */
  postStatistics(statistics: WalkStatistics): Promise<void>;
}
