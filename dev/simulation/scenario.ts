import * as v from 'valibot';

import { REST_LENGTHS, SPACINGS, WALK_LENGTHS } from '../../src/model/walk';
import { settingsSchema } from '../../src/settings/settingsSchema';

const DEFAULT_ACCURACY_M = 5;

const finiteNumber = v.pipe(v.number(), v.finite());
const timeMs = v.pipe(finiteNumber, v.minValue(0), v.transform(Math.round));

// Coordinates and rates are not range-checked here: rejecting bad ones is the walk's job.
const fixSchema = v.object({
  tMs: v.pipe(finiteNumber, v.transform(Math.round)),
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
    offsetMs: v.pipe(finiteNumber, v.transform(Math.round)),
  }),
]);

// Other top-level keys are allowed, so that a recorded track keeps its source and licence.
const scenarioSchema = v.object({
  plannedMinutes: v.nullable(v.picklist(WALK_LENGTHS)),
  spacing: v.optional(v.picklist(SPACINGS), 'normal'),
  seed: v.optional(v.pipe(v.number(), v.safeInteger()), 1),
  settings: v.optional(v.partial(v.strictObject(settingsSchema.entries)), {}),
  routePoints: v.optional(v.array(fixSchema), []),
  heartSamples: v.optional(v.array(v.object({ tMs: timeMs, bpm: v.number() })), []),
  actions: v.optional(v.array(actionSchema), []),
});

export type ScenarioInput = v.InferInput<typeof scenarioSchema>;
export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type ScenarioAction = Scenario['actions'][number];

/** The scenario is at fault, not the app. The message names the field. */
export class ScenarioError extends Error {}

export function parseScenario(input: unknown): Scenario {
  const result = v.safeParse(scenarioSchema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ScenarioError(`${v.getDotPath(issue) ?? 'scenario'}: ${issue.message}`);
}
