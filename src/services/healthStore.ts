import type { RoutePoint, Walk } from '../model/walk';

/** Both writes are idempotent per `walk.id`, and reject when the store refuses them. */
export interface HealthStore {
  writeWorkout(route: readonly RoutePoint[], start: Date, end: Date, walk: Walk): Promise<void>;
  /** The record starts at `walk.startedAt`. Resolves without writing when its type is not granted. */
  writeMindfulMinutes(minutes: number, walk: Walk): Promise<void>;
}
