import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { type Platform, REPOSITORY_DIRECTORY, runPackageBinary } from '../commands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets/icons',
  'locales',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

/** Prebuild writes beside its inputs, so it runs on a copy of them in `projectDirectory`. */
export async function generateNativeProject(projectDirectory: string): Promise<void> {
  const getSource = (input: string) => path.join(REPOSITORY_DIRECTORY, input);
  for (const input of PREBUILD_INPUTS) {
    await cp(getSource(input), path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(getSource('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runPackageBinary('expo', ['prebuild', '--no-install'], projectDirectory);
}

interface ExpoModuleList {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

export interface LinkedModule {
  name: string;
  /** Empty on iOS. */
  gradleDirectories: string[];
}

/** Expo modules and React Native modules are linked by separate mechanisms. This lists both. */
export async function listLinkedModules(platform: Platform): Promise<LinkedModule[]> {
  async function queryAutolinking<Result>(command: string, platformName: string): Promise<Result> {
    const args = [command, '--platform', platformName, '--json'];
    return JSON.parse(
      await runPackageBinary('expo-modules-autolinking', args, REPOSITORY_DIRECTORY),
    );
  }

  const [{ modules }, { dependencies }] = await Promise.all([
    queryAutolinking<ExpoModuleList>('resolve', platform === 'ios' ? 'apple' : platform),
    queryAutolinking<ReactNativeModuleList>('react-native-config', platform),
  ]);
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      gradleDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      gradleDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
