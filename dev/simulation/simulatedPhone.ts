import { openApplication, type Application } from '../../src/application/application';
import type { HeartSample, Position, WalkRecord } from '../../src/model/walk';
import { SETTINGS_KEY } from '../../src/settings/settingsController';
import { serializeSettingsRecord } from '../../src/settings/settingsRecord';
import { DEFAULT_SETTINGS, type Settings } from '../../src/settings/settingsSchema';
import { openWalkRepository } from '../../src/storage/walkRepository';
import type { PlayedClip } from '../../test/fakes/fakeAudioOutput';
import {
  createFakeServices,
  killProcess,
  type FakeServiceOptions,
  type FakeServices,
} from '../../test/fakes/fakeServices';

export interface SimulatedPhoneOptions extends FakeServiceOptions {
  settings?: Partial<Settings>;
}

/** The real application on fake services, with the means to kill and relaunch it. */
export class SimulatedPhone {
  services: FakeServices;
  private runningApplication: Application | null = null;
  private readonly clipsOfKilledProcesses: PlayedClip[] = [];

  constructor(options: SimulatedPhoneOptions = {}) {
    this.services = createFakeServices(options);
    const settings = { ...DEFAULT_SETTINGS, onboardingDone: true, ...options.settings };
    this.services.keyValueStore.items.set(SETTINGS_KEY, serializeSettingsRecord(settings));
  }

  get application(): Application {
    if (!this.runningApplication) throw new Error('application is not running; call launch()');
    return this.runningApplication;
  }

  isRunning(): boolean {
    return this.runningApplication !== null;
  }

  async launch(): Promise<void> {
    this.runningApplication = await openApplication(this.services);
  }

  kill(): void {
    const killMs = this.services.clock.getMonotonicMs();
    for (const clip of this.services.audioOutput.playedClips) {
      this.clipsOfKilledProcesses.push({ ...clip, endMs: clip.endMs ?? killMs });
    }
    this.services = killProcess(this.services);
    this.runningApplication = null;
  }

  /** Every clip that reached the player, across kills. */
  getPlayedClips(): PlayedClip[] {
    return [...this.clipsOfKilledProcesses, ...this.services.audioOutput.playedClips];
  }

  /** Delivers a fix that was taken `ageMs` ago. */
  emitFix(position: Position, ageMs = 0): void {
    const epochMs = this.services.clock.getEpochMs() - ageMs;
    this.services.locationFeed.emit({ ...position, epochMs });
  }

  emitHeartSample(sample: HeartSample): void {
    this.services.heartFeed.emitSample(sample);
  }

  /** What SQLite holds, oldest walk first, whatever the application keeps in memory. */
  async readStoredRecords(): Promise<WalkRecord[]> {
    const { database } = this.services;
    const repository = await openWalkRepository(await database.open());
    const rows = database.query<{ id: string }>('SELECT id FROM Walk ORDER BY startedAt');
    const records = await Promise.all(rows.map(({ id }) => repository.loadRecord(id)));
    return records.filter((record) => record !== null);
  }
}
