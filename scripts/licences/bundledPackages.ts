import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commands';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/licences');
/** Greedy, so that it matches the innermost package of a nested path. */
const PACKAGE_DIRECTORY = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

/**
 * Exports both phone bundles and returns the directory, relative to the project, of each package
 * in them. The lockfile cannot tell these from the build tools that `expo` depends on.
 */
export function listBundledPackageDirectories(): string[] {
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', EXPORT_DIRECTORY],
    { cwd: REPOSITORY_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY) ?? []);
}
