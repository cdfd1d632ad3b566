/** Returns 'used', 'expired' or 'open'. */
export function getInviteStatus({ usedBy, expiresAt }, now) {
  if (usedBy) return 'used';
  return expiresAt <= now ? 'expired' : 'open';
}
