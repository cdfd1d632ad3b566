import { useCallback, useSyncExternalStore } from 'react';
import { getEmailAccount, subscribeToEmailAccount } from '../store/emailAccount.js';
import { useSession } from './useSession.js';

/** Returns the signed-in user's `{ email, isEmailVerified }`. A child profile has email=null. */
export function useEmailAccount() {
  const session = useSession();
  const subscribeToAccount = useCallback((onChange) => subscribeToEmailAccount(session, onChange), [session]);
  return {
    email: useSyncExternalStore(subscribeToAccount, () => getEmailAccount(session).email),
    isEmailVerified: useSyncExternalStore(subscribeToAccount, () => getEmailAccount(session).isEmailVerified),
  };
}
