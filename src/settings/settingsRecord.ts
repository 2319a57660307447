import * as v from 'valibot';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';

/** Stored with the record, so that a release that renames a setting can migrate it. */
const FORMAT_VERSION = 1;

const jsonObjectSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown()));

/** A missing or invalid value falls back to its default, and the other values are kept. */
export function parseSettingsRecord(json: string | null): Settings {
  const storedValues = v.parse(v.fallback(jsonObjectSchema, {}), json);
  const validEntries = Object.entries(settingsSchema.entries).flatMap(([key, schema]) => {
    const result = v.safeParse(schema, storedValues[key]);
    return result.success ? [[key, result.output]] : [];
  });
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

export function serializeSettingsRecord(settings: Settings): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...settings });
}
