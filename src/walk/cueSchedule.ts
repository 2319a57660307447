import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { getCue } from '../content/cues';
import type { Cue } from '../model/cue';
import { MINUTE_MS, SECOND_MS } from '../model/time';
import type { CueEventType, Walk, WalkRecord } from '../model/walk';
import { CueSelector, type CuePool } from './cueSelector';
import { getLatestFixedCue, getSlotIntervalRange, WALK_ON_STEP, type FixedCue } from './cueTiming';
import type { HeartRateMonitor } from './heartRateMonitor';
import { getCurrentPhase, getNextInterruptionMs, isFocusPhase } from './phasePlan';

const MAX_LATENESS_MS = 10 * SECOND_MS;
const CLEARANCE_MS = 10 * SECOND_MS;
const RETURN_CUE_PERIOD = 3;
const FEEL_CUE_DELAY_MS = 2 * MINUTE_MS;

/** The latest fixed cue of a recovered walk, or `null` when that cue can still play on Resume. */
function findHandledFixedCue(walk: Walk, usedCues: readonly Cue[]): FixedCue | null {
  const fixedCue = getLatestFixedCue(walk, walk.phaseClockMs);
  if (!fixedCue) return null;
  const lastFixedCue = usedCues.findLast(({ step }) => step !== null);
  const hasPlayed = lastFixedCue?.phase === fixedCue.phase && lastFixedCue.step === fixedCue.step;
  const isTooLate = walk.phaseClockMs - fixedCue.dueMs > MAX_LATENESS_MS;
  return hasPlayed || isTooLate ? fixedCue : null;
}

/** Decides which cue is due. A recovered walk continues from its event log. */
export class CueSchedule {
  lastCue: Cue | null;
  private readonly random: RandomGenerator;
  private readonly selector: CueSelector;
  private handledFixedCue: FixedCue | null;
  private lastCueMs: number;
  private playedSlotCount: number;
  private hasPlayedFeelCue: boolean;

  constructor(
    private readonly record: WalkRecord,
    private readonly heartRateMonitor: HeartRateMonitor,
  ) {
    const { walk, events } = record;
    const usedCues = events
      .map(({ value }) => getCue(value ?? ''))
      .filter((cue) => cue !== undefined);
    // The offset keeps a recovered walk from repeating the random sequence of its start.
    this.random = mersenne(walk.randomSeed + events.length);
    this.selector = new CueSelector(this.random, usedCues);
    this.lastCue = usedCues.at(-1) ?? null;
    this.lastCueMs = walk.phaseClockMs;
    this.handledFixedCue = findHandledFixedCue(walk, usedCues);
    this.playedSlotCount = usedCues.filter(({ phase }) => phase && isFocusPhase(phase)).length;
    this.hasPlayedFeelCue = usedCues.some(({ kind }) => kind === 'feel');
  }

  /** Logs and returns the due cue of highest priority. Call only when it can play at once. */
  takeDueCue(): Cue | null {
    return this.takeWarning() ?? this.takeFixedCue() ?? this.takeSlot() ?? this.takeFeelCue();
  }

  private takeWarning(): Cue | null {
    const { walk } = this.record;
    const phase = getCurrentPhase(walk);
    if (phase === 'station' || phase === 'closing') return null;
    if (!this.heartRateMonitor.takeWarning(walk.elapsedMs)) return null;
    return this.logCue('hrWarning', { phase: null, kind: 'slowDown', step: null });
  }

  private takeFixedCue(): Cue | null {
    const { walk } = this.record;
    const fixedCue = getLatestFixedCue(walk, walk.phaseClockMs);
    if (!fixedCue) return null;
    const { phase, step, dueMs } = fixedCue;
    if (this.handledFixedCue?.phase === phase && this.handledFixedCue.dueMs === dueMs) return null;
    this.handledFixedCue = fixedCue;

    const isOnTime = walk.phaseClockMs - dueMs <= MAX_LATENESS_MS;
    if (phase === 'station' && step === WALK_ON_STEP) {
      this.scheduleSlotAfter(isOnTime ? walk.phaseClockMs : dueMs);
    }
    if (!isOnTime) return null;
    return this.logCue(phase === 'station' ? 'stationCue' : 'cue', { phase, kind: 'guide', step });
  }

  private takeSlot(): Cue | null {
    const { walk } = this.record;
    if (!this.isClearOfInterruptions()) return null;
    while (walk.phaseClockMs - walk.nextSlotMs > MAX_LATENESS_MS) {
      this.scheduleSlotAfter(walk.nextSlotMs);
    }
    if (walk.phaseClockMs < walk.nextSlotMs) return null;

    this.scheduleSlotAfter(walk.phaseClockMs);
    this.playedSlotCount += 1;
    const phase = getCurrentPhase(walk);
    return this.playedSlotCount % RETURN_CUE_PERIOD === 0
      ? this.logCue('returnCue', { phase, kind: 'return', step: null })
      : this.logCue('cue', { phase, kind: 'guide', step: null });
  }

  private takeFeelCue(): Cue | null {
    const { walk, heartSamples } = this.record;
    const firstSampleMs = heartSamples[0]?.tMs ?? Infinity;
    const isDue = walk.elapsedMs >= FEEL_CUE_DELAY_MS && firstSampleMs > FEEL_CUE_DELAY_MS;
    const isClearOfSlots =
      walk.phaseClockMs - this.lastCueMs >= CLEARANCE_MS &&
      walk.nextSlotMs - walk.phaseClockMs >= CLEARANCE_MS;
    if (this.hasPlayedFeelCue || !isDue) return null;
    if (!isClearOfSlots || !this.isClearOfInterruptions()) return null;
    this.hasPlayedFeelCue = true;
    return this.logCue('feelCue', { phase: null, kind: 'feel', step: null });
  }

  /** True in a focus phase, except just before a station or the closing. */
  private isClearOfInterruptions(): boolean {
    const { walk } = this.record;
    const remainingMs = getNextInterruptionMs(walk, walk.phaseClockMs) - walk.phaseClockMs;
    return isFocusPhase(getCurrentPhase(walk)) && remainingMs > CLEARANCE_MS;
  }

  private scheduleSlotAfter(timeMs: number): void {
    const { minMs, maxMs } = getSlotIntervalRange(this.record.walk.spacing);
    this.record.walk.nextSlotMs = timeMs + uniformInt(this.random, minMs, maxMs);
  }

  private logCue(type: CueEventType, pool: CuePool): Cue {
    const { walk, events } = this.record;
    const cue = this.selector.drawCue(pool);
    events.push({ type, atMs: walk.elapsedMs, value: cue.id });
    this.lastCue = cue;
    this.lastCueMs = walk.phaseClockMs;
    return cue;
  }
}
