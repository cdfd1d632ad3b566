import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';
import { isValidTimeZone } from '../time/index.js';

// A message passed to a valibot action is the name of a `validation.*` dictionary entry.

export function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(maxLength));
}

/** Accepts a missing, null or blank value and outputs null for each. */
export function createOptionalTextSchema(maxLength) {
  const textSchema = v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength),
    v.transform((text) => text || null),
  );
  return v.nullish(textSchema, null);
}

export function createIntegerSchema(minimum, maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function startsWithExistingDate(text) {
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, Number(text.slice(8, 10)));
}

/** One Firestore path segment. The first character excludes the reserved ids `.`, `..` and `__name__`. */
export const idSchema = v.pipe(v.string(), v.maxLength(LIMITS.idLength), v.regex(/^[A-Za-z0-9][\w:.-]*$/));
export const userIdsSchema = v.pipe(v.array(idSchema), v.maxLength(LIMITS.membersPerSpace));
export const titleSchema = createTextSchema(LIMITS.titleLength);
export const epochMsSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
export const emailSchema = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.nonEmpty(), v.maxLength(254), v.rfcEmail());
export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(LIMITS.minimumPasswordLength),
  v.maxLength(LIMITS.maximumPasswordLength),
);

/** A calendar date, `YYYY-MM-DD`. */
export const isoDateSchema = v.pipe(v.string(), v.isoDate(), v.check(startsWithExistingDate, 'date'));

/** A UTC instant exactly as `Date.prototype.toISOString` writes it, so string order is time order. */
export const isoInstantSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/),
  v.check(startsWithExistingDate, 'date'),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.timeZoneLength),
  v.check(isValidTimeZone, 'timeZone'),
);
