import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { ClipMeasurements } from './clipFormat';
import { MANIFEST_PATH } from './paths';

export interface ManifestEntry extends ClipMeasurements {
  textKo: string;
  /** `null` for a recording. */
  synthesisHash: string | null;
  /** Hash of the file as the script wrote it. A file with another hash is a new recording. */
  fileHash: string;
}

/** Keyed by cue id. */
export type Manifest = Record<string, ManifestEntry>;

export interface ClipState {
  textKo: string;
  synthesisHash: string;
  /** `null` when the cue has no file. */
  fileHash: string | null;
}

export type ClipAction = 'keep' | 'synthesize' | 'importRecording' | 'reportOutdatedRecording';

export function computeHash(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}

export function readManifest(): Manifest {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Manifest;
}

export function writeManifest(manifest: Manifest): void {
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
}

/** Synthesis replaces only a file that the script itself synthesized. */
export function chooseClipAction(clip: ClipState, entry: ManifestEntry | undefined): ClipAction {
  if (clip.fileHash === null) return 'synthesize';
  if (clip.fileHash !== entry?.fileHash) return 'importRecording';
  const hasSameText = clip.textKo === entry.textKo;
  if (entry.synthesisHash === null) return hasSameText ? 'keep' : 'reportOutdatedRecording';
  return hasSameText && clip.synthesisHash === entry.synthesisHash ? 'keep' : 'synthesize';
}
