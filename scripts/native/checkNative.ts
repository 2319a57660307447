import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundle } from './checkBundle';
import { checkIosProject } from './checkIosProject';
import { checkLinkedModules } from './checkLinkedModules';
import { checkKotlinSyntax, checkSwiftSyntax } from './checkSyntax';
import { checkWatchTarget } from './checkWatchTarget';
import { PLATFORMS } from '../commands';
import { generateNativeProject } from './nativeProject';

/** Reports a failure instead of throwing it, so that one run shows every failing check. */
async function runCheck(name: string, check: () => Promise<void>): Promise<boolean> {
  try {
    await check();
    console.log(`ok      ${name}`);
    return true;
  } catch (error) {
    console.error(`FAILED  ${name}\n${(error as Error).message}\n`);
    process.exitCode = 1;
    return false;
  }
}

async function checkGeneratedProjects(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'osol-prebuild-'));
  if (await runCheck('prebuild', () => generateNativeProject(directory))) {
    await runCheck('android project', () => checkAndroidProject(directory));
    await runCheck('ios project', () => checkIosProject(directory));
    await runCheck('watch target', () => checkWatchTarget(directory));
  }
  await rm(directory, { recursive: true });
}

async function checkNative(): Promise<void> {
  await runCheck('Kotlin syntax (ktlint)', checkKotlinSyntax);
  await runCheck('Swift syntax', checkSwiftSyntax);
  await checkGeneratedProjects();
  for (const platform of PLATFORMS) {
    await runCheck(`${platform} linked modules`, () => checkLinkedModules(platform));
    await runCheck(`${platform} bundle`, () => checkBundle(platform));
  }
}

void checkNative();
