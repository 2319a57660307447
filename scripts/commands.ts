import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Resolves with the command's standard output. A failure's message includes both streams. */
export async function runCommand(command: string, args: string[], cwd: string): Promise<string> {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  try {
    return (await promisify(execFile)(command, args, { cwd, env })).stdout;
  } catch (error) {
    const { message, stdout } = error as Error & { stdout: string };
    throw new Error(`${message}\n${stdout}`);
  }
}

export function runPackageBinary(name: string, args: string[], cwd: string): Promise<string> {
  return runCommand(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name), args, cwd);
}
