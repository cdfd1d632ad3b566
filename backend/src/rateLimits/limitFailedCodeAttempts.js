import { LIMITS } from '@porchlight/common/limits';
import { reserveAttempt } from './reserveAttempt.js';

/** Runs redeemCode(). If it throws, the attempt counts against the caller's IP address and account. */
export async function limitFailedCodeAttempts(context, redeemCode) {
  const { userId, ipAddress } = context.caller;
  const rateLimits = [{ key: `code/ip/${ipAddress}`, hourlyLimit: LIMITS.failedCodeAttemptsPerIpAddressHour }];
  if (userId) rateLimits.unshift({ key: `code/user/${userId}`, hourlyLimit: LIMITS.failedCodeAttemptsPerAccountHour });

  const withdrawAttempt = await reserveAttempt(context, ...rateLimits);
  const result = await redeemCode();
  await withdrawAttempt();
  return result;
}
