import type { WalkRecord } from '../model/walk';
import type { Services } from '../services';
import type { LocationFix } from '../services/locationFeed';
import type { Unsubscribe } from '../services/subscription';
import type { Settings } from '../settings/settingsSchema';
import { HeartRateMonitor } from './heartRateMonitor';
import { RouteFilter } from './routeFilter';
import { StepTotal } from './stepTotal';

type SensorServices = Pick<Services, 'clock' | 'heartFeed' | 'locationFeed' | 'stepCounter'>;

export interface SensorHost {
  getElapsedMs(): number;
  /** Calls `recordReading` once the walk is advanced to the present, unless it has finished. */
  onReading(recordReading: () => void): void;
}

/** Records the route, steps and heart rate of one walk into `record`. It starts paused. */
export class WalkSensors {
  readonly heartRateMonitor: HeartRateMonitor;
  readonly stepTotal: StepTotal;
  private readonly routeFilter: RouteFilter;
  private subscriptions: Unsubscribe[] = [];
  private walkedInterval = { startMs: 0, endMs: 0 };

  constructor(
    private readonly record: WalkRecord,
    private readonly services: SensorServices,
    private readonly host: SensorHost,
  ) {
    this.heartRateMonitor = new HeartRateMonitor(record);
    this.stepTotal = new StepTotal(record.walk, services);
    this.routeFilter = new RouteFilter(record);
  }

  /** The feeds stay subscribed in a pause, since location cannot restart on a locked phone. */
  subscribe({ useAppleWatch, heartSensor }: Settings): void {
    const heartFeedOptions = {
      useAppleWatch,
      sensorId: heartSensor?.id ?? null,
      convertToElapsedMs: (epochMs: number) => this.convertToElapsedMs(epochMs),
    };
    this.subscriptions = [
      this.services.locationFeed.subscribe((fix) => this.host.onReading(() => this.addFix(fix))),
      this.services.heartFeed.subscribe(heartFeedOptions, (sample) =>
        this.host.onReading(() => this.heartRateMonitor.addSample(sample)),
      ),
    ];
  }

  unsubscribe(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  setWalking(isWalking: boolean): void {
    const { elapsedMs } = this.record.walk;
    if (isWalking) {
      this.walkedInterval = { startMs: elapsedMs, endMs: Infinity };
      this.routeFilter.startSegment();
      this.heartRateMonitor.restartRun();
      this.stepTotal.startCounting();
    } else {
      this.walkedInterval.endMs = elapsedMs;
      this.stepTotal.stopCounting();
    }
  }

  /** Fixes arrive in batches, so a fix's own time decides whether it was taken in a pause. */
  private addFix({ epochMs, ...position }: LocationFix): void {
    const tMs = Math.min(this.convertToElapsedMs(epochMs), this.record.walk.elapsedMs);
    if (tMs >= this.walkedInterval.startMs && tMs < this.walkedInterval.endMs) {
      this.routeFilter.addFix({ ...position, tMs });
    }
  }

  private convertToElapsedMs(epochMs: number): number {
    const ageMs = this.services.clock.getEpochMs() - epochMs;
    return Math.round(this.host.getElapsedMs() - ageMs);
  }
}
