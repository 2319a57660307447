import { WALK_LENGTHS, type WalkRecord } from '../../src/model/walk';
import type { Clock } from '../../src/services/clock';
import type { Setup } from '../urlParameters';
import { createSampleRecord, type SampleWalk } from './sampleWalk';

const ALL_SENSORS = ['route', 'steps', 'heartRate'] as const;

/** One walk for each state of Report and History, newest first. */
const SAMPLE_WALKS: readonly SampleWalk[] = [
  {
    id: 'full',
    daysAgo: 1,
    startTime: [17, 12],
    plannedMinutes: 20,
    sensors: ALL_SENSORS,
    pauses: [{ atS: 840, restMinutes: 1 }],
    mood: 4,
  },
  {
    id: 'no-heart-rate',
    daysAgo: 2,
    startTime: [7, 40],
    plannedMinutes: 10,
    sensors: ['route', 'steps'],
    mood: 5,
    note: 'Slower than usual, and I heard the stream for the first time.',
  },
  { id: 'no-route', daysAgo: 4, startTime: [12, 25], plannedMinutes: 15, sensors: ['steps'] },
  {
    id: 'no-steps',
    daysAgo: 6,
    startTime: [18, 3],
    plannedMinutes: 30,
    sensors: ['route', 'heartRate'],
    bpm: 116,
    pauses: [{ atS: 420 }, { atS: 1300, restMinutes: 2 }],
    mood: 3,
  },
  {
    id: 'interrupted',
    daysAgo: 9,
    startTime: [20, 48],
    plannedMinutes: 20,
    sensors: ['route', 'steps'],
    killedAtS: 505,
  },
  {
    id: 'very-short',
    daysAgo: 16,
    startTime: [8, 15],
    plannedMinutes: 10,
    sensors: ALL_SENSORS,
    endAtS: 20,
  },
  {
    id: 'five-hours',
    daysAgo: 23,
    startTime: [9, 30],
    plannedMinutes: null,
    sensors: ALL_SENSORS,
    pauses: [{ atS: 5600, restMinutes: 3 }, { atS: 9100 }, { atS: 13_000, restMinutes: 3 }],
    endAtS: 5 * 3600,
    mood: 5,
  },
  { id: 'no-sensors', daysAgo: 41, startTime: [21, 5], plannedMinutes: 10, sensors: [] },
];

function createOlderWalk(index: number): SampleWalk {
  return {
    id: `older-${index}`,
    daysAgo: 45 + index,
    startTime: [7 + ((5 * index) % 13), (17 * index) % 60],
    plannedMinutes: WALK_LENGTHS[index % WALK_LENGTHS.length] ?? null,
    sensors: ['route', 'steps'],
  };
}

/** A numeric `history` is a walk count: the sample walks, then one older walk a day. */
export function createSampleHistory(
  history: NonNullable<Setup['history']>,
  clock: Clock,
): WalkRecord[] {
  const walkCount = history === 'sample' ? SAMPLE_WALKS.length : history;
  return Array.from({ length: walkCount }, (_, index) =>
    createSampleRecord(SAMPLE_WALKS[index] ?? createOlderWalk(index), index, clock),
  );
}
