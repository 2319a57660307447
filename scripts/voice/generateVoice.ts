import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CUE_DEFINITIONS, type CueDefinition } from '../../src/content/cues/cueDefinitions';
import { decodeAudio } from '../audio/ffmpeg';
import { CLIP_FORMAT } from './clipFormat';
import { readClipState } from './clipState';
import { writeAssetTable, writeDurationTable } from './clipTables';
import { encodeClip } from './encodeClip';
import {
  chooseClipAction,
  computeHash,
  readManifest,
  writeManifest,
  type Manifest,
} from './manifest';
import { CLIP_DIRECTORY } from './paths';
import { convertToPronunciation } from './pronunciation';
import { createSynthesizer } from './synthesizer';

const workDirectory = mkdtempSync(path.join(tmpdir(), 'osol-voice-'));
process.on('exit', () => rmSync(workDirectory, { recursive: true }));
const synthesizer = createSynthesizer(workDirectory);
const manifest = readManifest();

function updateClip(cue: CueDefinition): void {
  const state = readClipState(cue);
  const action = chooseClipAction(state, manifest[cue.id]);
  if (action === 'keep') return;
  if (action === 'reportOutdatedRecording') {
    throw new Error('textKo changed after the recording. Replace the file, or delete it.');
  }

  const isRecording = action === 'importRecording';
  const clipPath = path.join(CLIP_DIRECTORY, cue.audioFile);
  const speech = isRecording
    ? decodeAudio(clipPath, CLIP_FORMAT)
    : synthesizer.synthesizeSpeech(cue.textKo);
  // Encoded outside CLIP_DIRECTORY, so a clip that fails validation replaces nothing.
  const encodedPath = path.join(workDirectory, cue.audioFile);
  const measurements = encodeClip(speech, encodedPath);
  const encodedBytes = readFileSync(encodedPath);

  manifest[cue.id] = {
    textKo: cue.textKo,
    synthesisHash: isRecording ? null : state.synthesisHash,
    fileHash: computeHash(encodedBytes),
    ...measurements,
  };
  // Saved with each clip: after an interrupted run, an unlisted clip would pass for a recording.
  writeFileSync(clipPath, encodedBytes);
  writeManifest(manifest);
  console.log(`${cue.id}: ${isRecording ? 'recording' : convertToPronunciation(cue.textKo)}`);
}

function printSummary(currentManifest: Manifest): void {
  const entries = Object.values(currentManifest);
  const recordingCount = entries.filter((entry) => entry.synthesisHash === null).length;
  console.log(`${entries.length} clips, ${recordingCount} of them recordings`);
  for (const field of ['durationMs', 'loudnessLufs', 'truePeakDb'] as const) {
    const values = entries.map((entry) => entry[field]);
    console.log(`${field}: ${Math.min(...values)} to ${Math.max(...values)}`);
  }
}

for (const cue of CUE_DEFINITIONS) {
  try {
    updateClip(cue);
  } catch (error) {
    console.error(`${cue.audioFile}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

// In script order, and without the entries of removed cues.
const currentManifest: Manifest = {};
for (const { id } of CUE_DEFINITIONS) {
  if (manifest[id]) currentManifest[id] = manifest[id];
}
writeManifest(currentManifest);
writeDurationTable(currentManifest);
writeAssetTable(currentManifest);
printSummary(currentManifest);
