import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { runScenario } from './runScenario';
import { listIgnoredKeys, parseScenario, ScenarioError } from './scenario';

const INVALID_SCENARIO_EXIT_CODE = 2;

async function readScenarioFile(path: string | undefined): Promise<unknown> {
  if (!path) throw new ScenarioError('usage: npm run --silent simulate -- SCENARIO_JSON_PATH');
  try {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
    // TextDecoder drops a byte order mark, which JSON.parse would reject.
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new ScenarioError(`${path}: ${(error as Error).message}`);
  }
}

async function main(): Promise<void> {
  try {
    const input = await readScenarioFile(process.argv[2]);
    const scenario = parseScenario(input);
    const ignoredKeys = listIgnoredKeys(input as object);
    if (ignoredKeys.length > 0) console.error(`Ignored top-level keys: ${ignoredKeys.join(', ')}`);
    console.log(JSON.stringify(await runScenario(scenario)));
  } catch (error) {
    if (!(error instanceof ScenarioError)) throw error;
    console.error(`Invalid scenario. ${error.message}`);
    process.exitCode = INVALID_SCENARIO_EXIT_CODE;
  }
}

void main();
