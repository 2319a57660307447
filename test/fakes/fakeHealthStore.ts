import type { HealthStore } from '../../src/services/healthStore';

export type HealthCall =
  | { method: 'writeWorkout'; pointCount: number }
  | { method: 'writeMindfulMinutes'; minutes: number };

export interface FakeHealthStore extends HealthStore {
  /** Every accepted call. The real stores merge a repeated one by walk id; this log does not. */
  readonly calls: HealthCall[];
  /** Runs before a write is accepted. A test makes it reject or wait. */
  beforeWrite(method: HealthCall['method']): Promise<void>;
}

export function createFakeHealthStore(): FakeHealthStore {
  async function acceptCall(call: HealthCall): Promise<void> {
    await healthStore.beforeWrite(call.method);
    healthStore.calls.push(call);
  }

  const healthStore: FakeHealthStore = {
    calls: [],
    beforeWrite: async () => {},
    writeWorkout: (route) => acceptCall({ method: 'writeWorkout', pointCount: route.length }),
    writeMindfulMinutes: (minutes) => acceptCall({ method: 'writeMindfulMinutes', minutes }),
  };
  return healthStore;
}
