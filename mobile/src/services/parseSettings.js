import * as v from 'valibot';

const requiredSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const tlsUrlSchema = v.pipe(requiredSchema, v.url(), v.startsWith('https://'));

const settingsSchema = v.object({
  FIREBASE_API_KEY: requiredSchema,
  FIREBASE_PROJECT_ID: v.pipe(requiredSchema, v.regex(/^[a-z0-9-]+$/)),
  FIREBASE_APP_ID: requiredSchema,
  FIREBASE_FUNCTIONS_URL: v.optional(tlsUrlSchema),
  SENTRY_DSN: v.optional(tlsUrlSchema),
});

export const SETTING_NAMES = Object.keys(settingsSchema.entries);

/** Throws, naming the setting, if one is missing or is an endpoint without TLS. */
export function parseSettings(rawSettings = {}) {
  const { success, output, issues } = v.safeParse(settingsSchema, rawSettings, { abortPipeEarly: true });
  if (success) return output;
  const problems = issues.map(
    (issue) =>
      `${v.getDotPath(issue)} ${issue.type === 'starts_with' ? 'must start with https://' : 'is missing or invalid'}`,
  );
  throw new Error(`Invalid build settings: ${problems.join('; ')}`);
}
