import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { CUES } from '../../src/content/cues';
import { listForeignModules, PLATFORM_MODULES } from './checkLinkedModules';
import { type Platform, REPOSITORY_DIRECTORY, runPackageBinary } from '../commands';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

async function readJson<Content>(file: string): Promise<Content> {
  return JSON.parse(await readFile(file, 'utf8'));
}

/** `sources` holds the bundle's modules as paths from the repository root, with a leading slash. */
function checkSources(platform: Platform, sources: string[]): void {
  const hasPackage = (name: string) =>
    sources.some((file) => file.includes(`/node_modules/${name}/`));

  assert.ok(
    sources.includes(`/src/device/platformServices.${platform}.ts`),
    'no platform services',
  );
  assert.ok(
    sources.includes('/app/information/privacy.tsx'),
    'the route that PrivacyPolicyActivity.kt opens is not bundled',
  );
  assert.deepEqual(
    sources.filter((file) => /^\/(dev|test|scripts)\//.test(file)),
    [],
  );
  for (const name of PLATFORM_MODULES[platform]) assert.ok(hasPackage(name), `${name} is missing`);
  assert.deepEqual(listForeignModules(platform).filter(hasPackage), []);
}

/** The export names each asset by the MD5 of its content. */
async function checkClips(outputDirectory: string): Promise<void> {
  for (const { id, audioFile } of CUES) {
    const clip = await readFile(path.join(REPOSITORY_DIRECTORY, 'assets/voice', audioFile));
    const hash = createHash('md5').update(clip).digest('hex');
    assert.ok(existsSync(path.join(outputDirectory, 'assets', hash)), `clip ${id} is not bundled`);
  }
}

export async function checkBundle(platform: Platform): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'build/native', platform);
  // The Hermes compiler has no Linux build for Arm, hence `--no-bytecode`.
  const options = ['--platform', platform, '--no-bytecode', '--source-maps'];
  await runPackageBinary(
    'expo',
    ['export', ...options, '--output-dir', outputDirectory],
    REPOSITORY_DIRECTORY,
  );

  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const sourceMapFile = path.join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
  checkSources(platform, (await readJson<{ sources: string[] }>(sourceMapFile)).sources);
  await checkClips(outputDirectory);
}
