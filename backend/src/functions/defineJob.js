import { onSchedule } from 'firebase-functions/scheduler';
import { resolveOptions } from './resolveOptions.js';

/** Wraps a scheduled job. `runJob(context)` must be idempotent: dev/ and the tests call it at any interval. */
export function defineJob(options, runJob) {
  return (context) => onSchedule({ timeoutSeconds: 540, ...resolveOptions(options, context) }, () => runJob(context));
}
