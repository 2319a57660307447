import * as v from 'valibot';

import { REST_LENGTHS, SPACINGS, WALK_LENGTHS } from '../../src/model/walk';
import { settingsSchema } from '../../src/settings/settingsSchema';

const DEFAULT_ACCURACY_M = 5;
const TRACK_METADATA_KEYS = ['source', 'license'];

const signedTimeMs = v.pipe(v.number(), v.finite(), v.transform(Math.round));
const timeMs = v.pipe(signedTimeMs, v.minValue(0));

// Coordinates and rates are not range-checked here: rejecting bad ones is the walk's job.
const fixSchema = v.object({
  tMs: signedTimeMs,
  lat: v.number(),
  lon: v.number(),
  accuracyM: v.nullish(v.number(), DEFAULT_ACCURACY_M),
  altitudeM: v.nullish(v.number(), null),
  altitudeAccuracyM: v.nullish(v.number(), null),
});

const actionSchema = v.variant('type', [
  v.strictObject({ atMs: timeMs, type: v.picklist(['pause', 'resume', 'end']) }),
  v.strictObject({ atMs: timeMs, type: v.literal('rest'), minutes: v.picklist(REST_LENGTHS) }),
  v.strictObject({
    atMs: timeMs,
    type: v.picklist(['suspend', 'kill', 'failWrites']),
    durationMs: timeMs,
  }),
  v.strictObject({
    atMs: timeMs,
    type: v.literal('shiftWallClock'),
    offsetMs: signedTimeMs,
  }),
]);

// Other top-level keys are allowed, so that a recorded track keeps its source and licence.
const scenarioSchema = v.object({
  plannedMinutes: v.nullable(v.picklist(WALK_LENGTHS)),
  spacing: v.optional(v.picklist(SPACINGS), 'normal'),
  seed: v.optional(v.pipe(v.number(), v.safeInteger()), 1),
  settings: v.optional(v.partial(v.strictObject(settingsSchema.entries)), {}),
  routePoints: v.optional(v.array(fixSchema), []),
  heartSamples: v.optional(v.array(v.object({ tMs: signedTimeMs, bpm: v.number() })), []),
  actions: v.optional(v.array(actionSchema), []),
});

/** The fields whose values cannot be mistaken for metadata. Any integer would be a valid `seed`. */
const RECOGNIZABLE_FIELDS = [
  'spacing',
  'settings',
  'routePoints',
  'heartSamples',
  'actions',
] as const;

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type ScenarioAction = Scenario['actions'][number];

/** The scenario is at fault, not the app. The message names the field. */
export class ScenarioError extends Error {}

/** The top-level keys that the simulation does not read, except those that every track has. */
export function listIgnoredKeys(input: object): string[] {
  const knownKeys = [...Object.keys(scenarioSchema.entries), ...TRACK_METADATA_KEYS];
  return Object.keys(input).filter((key) => !knownKeys.includes(key));
}

/** An unknown key is misspelt when its value is not empty and fits a field that `input` lacks. */
function rejectMisspeltKeys(input: Record<string, unknown>): void {
  const missingFields = RECOGNIZABLE_FIELDS.filter((field) => !(field in input));
  for (const key of listIgnoredKeys(input)) {
    const value = input[key];
    if (Object.keys(value ?? {}).length === 0) continue;
    const field = missingFields.find((name) => v.is(scenarioSchema.entries[name], value));
    if (field) throw new ScenarioError(`${key}: Unknown key. Did you mean "${field}"?`);
  }
}

export function parseScenario(input: unknown): Scenario {
  const result = v.safeParse(scenarioSchema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new ScenarioError(`${v.getDotPath(issue) ?? 'scenario'}: ${issue.message}`);
  }
  rejectMisspeltKeys(input as Record<string, unknown>);
  return result.output;
}
