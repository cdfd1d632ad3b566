/** A rejection handler for a Firebase Auth request: returns null if the account does not exist. */
export function ignoreMissingAccount(error) {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}
