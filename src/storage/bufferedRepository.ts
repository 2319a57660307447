import type { Walk, WalkRecord } from '../model/walk';
import type { WalkDraft } from './walkDraft';
import type { WalkCursor, WalkRepository } from './walkRepository';

interface PendingWalk {
  draft: WalkDraft;
  onStored?: () => void;
}

function compareNewestFirst(a: WalkCursor, b: WalkCursor): number {
  if (a.startedAt !== b.startedAt) return b.startedAt - a.startedAt;
  if (a.id === b.id) return 0;
  return a.id > b.id ? -1 : 1;
}

/**
 * Holds changes to ended walks in memory until the database accepts them, and includes them in every
 * read. The caller runs one asynchronous method at a time.
 */
export class BufferedRepository {
  private readonly pendingWalks = new Map<string, PendingWalk>();
  private readonly pendingFields = new Map<string, Partial<Walk>>();

  constructor(private readonly repository: WalkRepository) {}

  bufferWalk(draft: WalkDraft, onStored?: () => void): void {
    this.pendingWalks.set(draft.record.walk.id, { draft, onStored });
  }

  bufferFields(id: string, fields: Partial<Walk>): void {
    if (Object.keys(fields).length === 0) return;
    this.pendingFields.set(id, { ...this.pendingFields.get(id), ...fields });
  }

  hasChanges(id: string): boolean {
    return this.pendingWalks.has(id) || this.pendingFields.has(id);
  }

  /** Rejects, keeping the changes, when the database refuses them. */
  async writeChanges(id: string): Promise<void> {
    const pendingWalk = this.pendingWalks.get(id);
    const fields = this.pendingFields.get(id);
    if (pendingWalk) {
      Object.assign(pendingWalk.draft.record.walk, fields);
      await this.repository.saveDraft(pendingWalk.draft);
    } else if (fields) {
      await this.repository.updateWalk(id, fields);
    }
    this.pendingWalks.delete(id);
    // Fields that were buffered during the write stay for the next one.
    if (this.pendingFields.get(id) === fields) this.pendingFields.delete(id);
    pendingWalk?.onStored?.();
  }

  async loadWalk(id: string): Promise<Walk | null> {
    const walk = this.getPendingRecord(id)?.walk ?? (await this.repository.loadWalk(id));
    return walk && this.applyPendingFields(walk);
  }

  async loadRecord(id: string): Promise<WalkRecord | null> {
    const record = this.getPendingRecord(id) ?? (await this.repository.loadRecord(id));
    return record && { ...record, walk: this.applyPendingFields(record.walk) };
  }

  async listEndedWalks(limit: number, cursor?: WalkCursor): Promise<Walk[]> {
    const storedWalks = await this.repository.listEndedWalks(limit, cursor);
    const memoryWalks = [...this.pendingWalks.values()]
      .map(({ draft }) => draft.record.walk)
      .filter((walk) => !cursor || compareNewestFirst(cursor, walk) < 0);
    return [...storedWalks, ...memoryWalks]
      .sort(compareNewestFirst)
      .slice(0, limit)
      .map((walk) => this.applyPendingFields(walk));
  }

  /** Stored walks only: a walk reaches the health store after it has reached the database. */
  async listPendingHealthWalkIds(): Promise<string[]> {
    const walks = await this.repository.listPendingHealthWalks();
    return walks
      .filter((walk) => this.applyPendingFields(walk).pendingHealthWrite !== null)
      .map(({ id }) => id);
  }

  async deleteWalk(id: string): Promise<void> {
    await this.repository.deleteWalk(id);
    this.pendingWalks.delete(id);
    this.pendingFields.delete(id);
  }

  async deleteAllWalks(): Promise<void> {
    await this.repository.deleteAllWalks();
    this.pendingWalks.clear();
    this.pendingFields.clear();
  }

  private getPendingRecord(id: string): WalkRecord | undefined {
    return this.pendingWalks.get(id)?.draft.record;
  }

  private applyPendingFields(walk: Walk): Walk {
    return { ...walk, ...this.pendingFields.get(walk.id) };
  }
}
