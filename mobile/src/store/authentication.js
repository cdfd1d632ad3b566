import * as authenticationApi from '../api/authentication.js';

export function signInWithPassword(runtime, credentials) {
  return runtime.runAuthentication((firebase) => authenticationApi.signInWithPassword(firebase, credentials));
}

export function signUpWithPassword(runtime, { displayName, language, ...credentials }) {
  return runtime.runAuthentication(async (firebase) => {
    await authenticationApi.createAccount(firebase, credentials);
    await authenticationApi.createProfile(firebase, { displayName, language });
  });
}

export function createProfile({ firebase }, profile) {
  return authenticationApi.createProfile(firebase, profile);
}
