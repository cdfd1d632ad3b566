import * as v from 'valibot';
import { createRejection } from './createRejection.js';

/** The message names the path and the failed check, but not the value, which can be a user's text. */
export function parseArguments(argumentSchema, input) {
  const { success, output, issues } = v.safeParse(argumentSchema, input, { abortEarly: true });
  if (success) return output;
  const message = `Argument ${v.getDotPath(issues[0]) ?? 'data'} failed the check ${issues[0].type}`;
  throw createRejection('invalid-argument', 'invalid-argument', message);
}
