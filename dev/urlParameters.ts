import * as v from 'valibot';

import { settingsSchema } from '../src/settings/settingsSchema';
import { CONDITION_VALUES, PERMISSION_STATUSES, type Conditions } from './conditions';

const conditionsSchema = v.object(
  Object.fromEntries(
    Object.entries(CONDITION_VALUES).map(([name, values]) => [
      name,
      v.optional(v.picklist(values)),
    ]),
  ),
);

const allPermissionsSchema = v.object({
  permissions: v.optional(v.picklist(PERMISSION_STATUSES)),
});

const setupSchema = v.object({
  onboarding: v.optional(v.picklist(['done', 'pending'])),
  history: v.optional(v.union([v.literal('sample'), v.pipe(v.string(), v.digits(), v.toNumber())])),
  settings: v.optional(v.pipe(v.string(), v.parseJson(), v.partial(settingsSchema))),
});

/** Changes to the phone's stored data, applied once before the app starts. */
export type Setup = v.InferOutput<typeof setupSchema>;
export type UrlParameters = Partial<Conditions> &
  v.InferInput<typeof allPermissionsSchema> &
  v.InferInput<typeof setupSchema>;

/** Removes the parameters that `schema` names from `url`, and returns them. */
function takeParameters<Schema extends v.GenericSchema<object>>(schema: Schema, url: URL) {
  const result = v.safeParse(schema, Object.fromEntries(url.searchParams));
  if (!result.success) throw new Error(`Invalid URL parameter\n${v.summarize(result.issues)}`);
  for (const name of Object.keys(result.output)) url.searchParams.delete(name);
  return result.output;
}

export function takeConditions(url: URL): Partial<Conditions> {
  const { permissions: status } = takeParameters(allPermissionsSchema, url);
  return {
    ...(status && { health: status, location: status, motion: status, notifications: status }),
    ...takeParameters(conditionsSchema, url),
  };
}

export function takeSetup(url: URL): Setup {
  return takeParameters(setupSchema, url);
}
