export const FOCUS_PHASES = [
  'feet',
  'breathSteps',
  'body',
  'soundSight',
  'lookAround',
  'hereNow',
] as const;
export type FocusPhase = (typeof FOCUS_PHASES)[number];
export type Phase = 'settling' | FocusPhase | 'station' | 'closing';

export const WALK_LENGTHS = [10, 15, 20, 30] as const;
/** `null` is an open walk. */
export type PlannedMinutes = (typeof WALK_LENGTHS)[number] | null;

export const SPACINGS = ['frequent', 'normal', 'sparse'] as const;
export type Spacing = (typeof SPACINGS)[number];

export const REST_LENGTHS = [1, 2, 3] as const;
export type RestMinutes = (typeof REST_LENGTHS)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MAX_NOTE_LENGTH = 500;

export type WalkStatus = 'active' | 'paused' | 'resting' | 'closing' | 'finished' | 'abandoned';

export interface Walk {
  id: string;
  /** Epoch milliseconds. */
  startedAt: number;
  /** `startedAt` plus elapsed time, so a wall clock change does not affect it. */
  endedAt: number | null;
  utcOffsetMinutes: number;
  plannedMinutes: PlannedMinutes;
  spacing: Spacing;
  status: WalkStatus;
  /** Monotonic time since Start, pauses included. Every `tMs`, `atMs` and span is on this axis. */
  elapsedMs: number;
  /** Elapsed time minus pauses and rests. Its final value is the walk's total time. */
  phaseClockMs: number;
  /** The phase clock when End was first chosen. */
  endRequestMs: number | null;
  /** The phase clock at which the next cue slot is due. */
  nextSlotMs: number;
  /** Wall clock of the last checkpoint, from which a relaunch measures the downtime. */
  checkpointedAt: number;
  randomSeed: number;
  hrUpper: number;
  /** `null` when the pedometer is unavailable. */
  steps: number | null;
  distanceM: number;
  /** SVG path in a square of `THUMBNAIL_SIZE`; `null` without a route. */
  routeThumbnail: string | null;
  hadWatch: boolean;
  mood: Mood | null;
  note: string;
  healthSaved: boolean;
  /** The next record that the health store has yet to receive. */
  pendingHealthWrite: 'workout' | 'mindfulMinutes' | null;
  healthWriteFailed: boolean;
}

export interface PhaseSpan {
  phase: Phase;
  startMs: number;
  endMs: number;
}

export type CueEventType = 'cue' | 'returnCue' | 'stationCue' | 'feelCue' | 'hrWarning';
export type WalkEventType = CueEventType | 'pause' | 'resume' | 'restStart' | 'restEnd' | 'station';

export interface WalkEvent {
  type: WalkEventType;
  atMs: number;
  /** The cue id, or the rest minutes. */
  value: string | null;
}

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number;
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
}

export interface RoutePoint extends Position {
  tMs: number;
  /** Increases after a pause or a relocation. No line joins two segments. */
  segmentIndex: number;
}

export interface HeartSample {
  tMs: number;
  bpm: number;
}

/** A walk with its child rows, each list in time order. */
export interface WalkRecord {
  walk: Walk;
  phaseSpans: PhaseSpan[];
  events: WalkEvent[];
  routePoints: RoutePoint[];
  heartSamples: HeartSample[];
}

export function countEvents(events: readonly WalkEvent[], type: WalkEventType): number {
  return events.filter((event) => event.type === type).length;
}

export function hasRoute(points: readonly RoutePoint[]): boolean {
  return points.length >= 2;
}

/** True while the phase clock runs. */
export function isWalkingStatus(status: WalkStatus): boolean {
  return status === 'active' || status === 'closing';
}
