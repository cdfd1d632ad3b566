import { EmailAuthProvider, onIdTokenChanged, reauthenticateWithCredential } from 'firebase/auth';
import { awaitAuthRequest } from './authentication.js';
import { callFunction } from './callFunction.js';

/** email is null for a child profile, and until Firebase Auth has loaded its stored user. */
export function getEmailAccount({ auth }) {
  return { email: auth.currentUser?.email ?? null, isEmailVerified: auth.currentUser?.emailVerified ?? false };
}

export async function loadEmailAccount(firebase) {
  await firebase.auth.authStateReady();
  return getEmailAccount(firebase);
}

export function listenToEmailAccount({ auth }, onChange) {
  return onIdTokenChanged(auth, () => onChange());
}

export function requestEmailCode(firebase, { email, purpose, language }) {
  return callFunction(firebase, 'requestEmailCode', { email, purpose, language });
}

export function redeemEmailCode(firebase, { email, code, newPassword }) {
  return callFunction(firebase, 'redeemEmailCode', { email, code, ...(newPassword && { newPassword }) });
}

export function reauthenticateWithPassword({ auth: { currentUser } }, password) {
  return awaitAuthRequest(
    reauthenticateWithCredential(currentUser, EmailAuthProvider.credential(currentUser.email, password)),
  );
}

export function changePassword(firebase, { newPassword }) {
  return callFunction(firebase, 'changePassword', { newPassword });
}
