import type { HeartSample, WalkRecord } from '../../model/walk';
import { MAX_SAMPLE_GAP_MS } from '../../walk/heartRateMonitor';
import type { Point } from './polyline';
import type { HeartRateFigures } from './reportFigures';

export const CHART_FRAME = { width: 342, height: 104, padding: 3, bottomPadding: 28 };
/** Each bucket draws its lowest and highest sample, about 3 units from the next bucket's. */
const BUCKET_COUNT = 120;
/** Keeps a steady heart rate from being stretched into a dramatic one. */
const MIN_RANGE_BPM = 20;

/** Coordinates are in `CHART_FRAME`, whose width is the walk's elapsed time. */
export interface HeartRateGeometry {
  /** One polyline for each run of samples without a gap. */
  runs: Point[][];
  limitY: number;
}

interface RunSample extends HeartSample {
  runIndex: number;
}

function assignRuns(samples: readonly HeartSample[]): RunSample[] {
  let runIndex = 0;
  return samples.map(({ tMs, bpm }, index) => {
    if (tMs - (samples[index - 1]?.tMs ?? tMs) > MAX_SAMPLE_GAP_MS) runIndex += 1;
    return { tMs, bpm, runIndex };
  });
}

/** Keeps the first and last sample, and the extremes of each `bucketMs`, so no peak is lost. */
function selectExtremes(samples: readonly RunSample[], bucketMs: number): RunSample[] {
  const buckets = new Map<number, { lowest: RunSample; highest: RunSample }>();
  for (const sample of samples) {
    const bucketIndex = Math.floor(sample.tMs / bucketMs);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) buckets.set(bucketIndex, { lowest: sample, highest: sample });
    else if (sample.bpm < bucket.lowest.bpm) bucket.lowest = sample;
    else if (sample.bpm > bucket.highest.bpm) bucket.highest = sample;
  }
  const extremes = [...buckets.values()].flatMap(({ lowest, highest }) => [lowest, highest]);
  const selection = new Set([samples[0], ...extremes, samples.at(-1)]);
  return samples.filter((sample) => selection.has(sample));
}

export function createHeartRateGeometry(
  { walk, heartSamples }: WalkRecord,
  { minBpm, maxBpm }: HeartRateFigures,
): HeartRateGeometry {
  const { width, height, padding, bottomPadding } = CHART_FRAME;
  const durationMs = Math.max(walk.elapsedMs, 1);
  const topBpm = Math.max(maxBpm, walk.hrUpper);
  const rangeBpm = Math.max(topBpm - Math.min(minBpm, walk.hrUpper), MIN_RANGE_BPM);
  const scaleTime = (tMs: number) => padding + (tMs / durationMs) * (width - 2 * padding);
  const scaleBpm = (bpm: number) =>
    padding + ((topBpm - bpm) / rangeBpm) * (height - padding - bottomPadding);

  const runs = new Map<number, Point[]>();
  for (const sample of selectExtremes(assignRuns(heartSamples), durationMs / BUCKET_COUNT)) {
    const points = runs.get(sample.runIndex) ?? [];
    points.push({ x: scaleTime(sample.tMs), y: scaleBpm(sample.bpm) });
    runs.set(sample.runIndex, points);
  }
  return { runs: [...runs.values()], limitY: scaleBpm(walk.hrUpper) };
}
