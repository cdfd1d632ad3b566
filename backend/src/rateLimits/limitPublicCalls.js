import { LIMITS } from '@porchlight/common/limits';
import { reserveAttempt } from './reserveAttempt.js';

/** Counts a call of functionName against the caller's IP address, or throws if that has reached its limit. */
export async function limitPublicCalls(context, functionName) {
  const key = `${functionName}/ip/${context.caller.ipAddress}`;
  await reserveAttempt(context, { key, hourlyLimit: LIMITS.publicCallsPerIpAddressHour });
}
