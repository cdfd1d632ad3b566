import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { AppError } from './AppError.js';
import { callFunction } from './callFunction.js';

// Production answers invalid-credential where the emulator answers wrong-password or user-not-found.
const ERROR_CODES_BY_AUTH_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-disabled': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/user-token-expired': 'session-expired',
  'auth/too-many-requests': 'too-many-sign-ins',
  'auth/network-request-failed': 'sign-in-offline',
};

/** Awaits a Firebase Auth request and converts its expected failures to AppError. */
export async function awaitAuthRequest(request) {
  try {
    return await request;
  } catch (error) {
    const errorCode = ERROR_CODES_BY_AUTH_CODE[error.code];
    throw errorCode ? new AppError(errorCode, { cause: error }) : error;
  }
}

export function signInWithPassword({ auth }, { email, password }) {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
}

export function signInWithToken({ auth }, customToken) {
  return awaitAuthRequest(signInWithCustomToken(auth, customToken));
}

export function redeemPairingCode(firebase, { code }) {
  return callFunction(firebase, 'redeemPairingCode', { code });
}

export function createAccount({ auth }, { email, password }) {
  return awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password));
}

export function createProfile(firebase, { displayName, language }) {
  return callFunction(firebase, 'createProfile', { displayName, language });
}

export function signOutUser({ auth }) {
  return signOut(auth);
}

export function getSignedInUserId({ auth }) {
  return auth.currentUser?.uid ?? null;
}

export function listenToSignedInUser({ auth }, onChange) {
  return onAuthStateChanged(auth, () => onChange());
}
