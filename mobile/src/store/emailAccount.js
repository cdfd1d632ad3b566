import { signInWithToken } from '../api/authentication.js';
import * as emailAccountApi from '../api/emailAccount.js';
import { replaceErrorCodes } from './replaceErrorCodes.js';

// The signed-in user's address and password.

const SIGNED_IN_ERROR_CODES = { 'sign-in-offline': 'network', 'wrong-credentials': 'wrong-password' };

export function getEmailAccount({ firebase }) {
  return emailAccountApi.getEmailAccount(firebase);
}

export function loadEmailAccount({ firebase }) {
  return emailAccountApi.loadEmailAccount(firebase);
}

export function subscribeToEmailAccount({ firebase }, onChange) {
  return emailAccountApi.listenToEmailAccount(firebase, onChange);
}

export function requestOwnEmailCode(session, { purpose, language }) {
  return emailAccountApi.requestEmailCode(session.firebase, {
    email: getEmailAccount(session).email,
    purpose,
    language,
  });
}

/** Signs in again as the same user, which updates emailVerified and is the recent sign-in that changePassword needs. */
export async function verifyEmailCode(session, code) {
  const { customToken } = await emailAccountApi.redeemEmailCode(session.firebase, {
    email: getEmailAccount(session).email,
    code,
  });
  await replaceErrorCodes(signInWithToken(session.firebase, customToken), SIGNED_IN_ERROR_CODES);
}

/**
 * Reauthenticates by currentPassword or by an e-mailed code; directly after a sign-in it needs neither. The server
 * ends the account's other sessions.
 */
export async function changePassword(session, { currentPassword, code, newPassword }) {
  const { firebase } = session;
  if (code) await verifyEmailCode(session, code);
  if (currentPassword)
    await replaceErrorCodes(
      emailAccountApi.reauthenticateWithPassword(firebase, currentPassword),
      SIGNED_IN_ERROR_CODES,
    );
  const { customToken } = await emailAccountApi.changePassword(firebase, { newPassword });
  await replaceErrorCodes(signInWithToken(firebase, customToken), SIGNED_IN_ERROR_CODES);
}
