import * as authenticationApi from '../api/authentication.js';
import * as emailAccountApi from '../api/emailAccount.js';
import { replaceErrorCodes } from './replaceErrorCodes.js';

const awaitSignInRequest = (request) => replaceErrorCodes(request, { network: 'sign-in-offline' });

export function signInWithPassword(runtime, credentials) {
  return runtime.runAuthentication((firebase) => authenticationApi.signInWithPassword(firebase, credentials));
}

export function signUpWithPassword(runtime, { displayName, language, ...credentials }) {
  return runtime.runAuthentication(async (firebase) => {
    await authenticationApi.createAccount(firebase, credentials);
    await authenticationApi.createProfile(firebase, { displayName, language });
  });
}

export function requestSignInCode({ services }, request) {
  return awaitSignInRequest(emailAccountApi.requestEmailCode(services.firebase, request));
}

/** With newPassword, also replaces the password and ends the account's other sessions. */
export function signInWithEmailCode(runtime, { email, code, newPassword }) {
  return runtime.runAuthentication(async (firebase) => {
    const { customToken, needsNewPassword } = await awaitSignInRequest(
      emailAccountApi.redeemEmailCode(firebase, { email, code, newPassword }),
    );
    const { user } = await authenticationApi.signInWithToken(firebase, customToken);
    if (needsNewPassword) runtime.appStore.setState({ passwordPromptUserId: user.uid });
  });
}

export function signInWithPairingCode(runtime, { code }) {
  return runtime.runAuthentication(async (firebase) => {
    const { customToken } = await awaitSignInRequest(authenticationApi.redeemPairingCode(firebase, { code }));
    await authenticationApi.signInWithToken(firebase, customToken);
  });
}

export function createProfile({ firebase }, profile) {
  return authenticationApi.createProfile(firebase, profile);
}

/** A deleted account can never send its unsent edits, so they are erased too. */
export async function signOutDeletedAccount(session) {
  await Promise.all([authenticationApi.signOutUser(session.firebase), session.close({ keepsUnsentEdits: false })]);
}
