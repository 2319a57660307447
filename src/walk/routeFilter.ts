import getDistanceM from 'haversine-distance';

import { SECOND_MS } from '../model/time';
import type { RoutePoint, WalkRecord } from '../model/walk';

const MAX_ACCURACY_M = 30;
const MIN_STEP_M = 5;
const MAX_SPEED_M_PER_S = 6;
const RELOCATION_MS = 10 * SECOND_MS;

export type TimedFix = Omit<RoutePoint, 'segmentIndex'>;

function isValidFix({ lat, lon, accuracyM }: TimedFix): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M
  );
}

function isReachable(from: TimedFix, to: TimedFix): boolean {
  return getDistanceM(from, to) <= (MAX_SPEED_M_PER_S * (to.tMs - from.tMs)) / SECOND_MS;
}

/** Turns raw fixes into `record.routePoints`, and keeps `walk.distanceM` equal to their length. */
export class RouteFilter {
  private segmentIndex: number;
  private lastFixMs = -1;
  /** Consecutive fixes that are unreachable from the route, but each reachable from the previous. */
  private rejectedFixes: TimedFix[] = [];

  constructor(private readonly record: WalkRecord) {
    this.segmentIndex = record.routePoints.at(-1)?.segmentIndex ?? 0;
  }

  startSegment(): void {
    if (this.getSegmentPoint(-1)) this.segmentIndex += 1;
    this.rejectedFixes = [];
  }

  addFix(fix: TimedFix): void {
    const isInOrder = fix.tMs > this.lastFixMs;
    if (!isValidFix(fix) || !isInOrder) return;
    this.lastFixMs = fix.tMs;

    const lastPoint = this.getSegmentPoint(-1);
    const previousPoint = this.getSegmentPoint(-2);
    if (!lastPoint || isReachable(lastPoint, fix)) {
      if (lastPoint && !previousPoint) this.replaceOutlierAtSegmentStart(lastPoint, fix);
      this.acceptFix(fix);
    } else if (previousPoint && isReachable(previousPoint, fix)) {
      this.removeLastPoint();
      this.acceptFix(fix);
    } else {
      this.rejectFix(fix);
    }
  }

  /**
   * A first point has no predecessor to expose it as an outlier, and a near one becomes reachable
   * before `RELOCATION_MS`. It is one when `fix` is closer to the fixes that it caused to be rejected.
   */
  private replaceOutlierAtSegmentStart(firstPoint: RoutePoint, fix: TimedFix): void {
    const lastRejectedFix = this.rejectedFixes.at(-1);
    if (!lastRejectedFix) return;
    if (getDistanceM(lastRejectedFix, fix) >= getDistanceM(firstPoint, fix)) return;
    this.removeLastPoint();
    for (const rejectedFix of this.rejectedFixes) this.appendDistantFix(rejectedFix);
  }

  private acceptFix(fix: TimedFix): void {
    this.rejectedFixes = [];
    this.appendDistantFix(fix);
  }

  private rejectFix(fix: TimedFix): void {
    const lastRejectedFix = this.rejectedFixes.at(-1);
    if (lastRejectedFix && !isReachable(lastRejectedFix, fix)) this.rejectedFixes = [];
    this.rejectedFixes.push(fix);

    const [firstRejectedFix = fix] = this.rejectedFixes;
    if (fix.tMs - firstRejectedFix.tMs < RELOCATION_MS) return;
    this.removeLastPoint();
    this.startSegment();
    this.appendDistantFix(fix);
  }

  /** A fix within the noise of the last point is not movement, and is skipped. */
  private appendDistantFix(fix: TimedFix): void {
    const lastPoint = this.getSegmentPoint(-1);
    const stepM = lastPoint ? getDistanceM(lastPoint, fix) : 0;
    if (lastPoint && stepM < Math.max(MIN_STEP_M, fix.accuracyM)) return;
    this.record.routePoints.push({ ...fix, segmentIndex: this.segmentIndex });
    this.record.walk.distanceM += stepM;
  }

  private removeLastPoint(): void {
    const removedPoint = this.record.routePoints.pop();
    const lastPoint = this.getSegmentPoint(-1);
    if (removedPoint && lastPoint) {
      this.record.walk.distanceM -= getDistanceM(lastPoint, removedPoint);
    }
  }

  private getSegmentPoint(offsetFromEnd: -1 | -2): RoutePoint | undefined {
    const point = this.record.routePoints.at(offsetFromEnd);
    return point?.segmentIndex === this.segmentIndex ? point : undefined;
  }
}
