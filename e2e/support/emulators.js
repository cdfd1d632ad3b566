import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createEmulatorClient } from '../../dev/standIns/createEmulatorClient.js';

export function getEmulators() {
  return JSON.parse(process.env.PORCHLIGHT_EMULATORS);
}

/** Resolves to a `firebase` service, subject to the rules, that is signed in as `user` (or signed out without one). */
export async function createClient(user) {
  const client = createEmulatorClient(getEmulators(), { persistence: inMemoryPersistence, appName: randomUUID() });
  if (user) await signInWithEmailAndPassword(client.auth, user.email, user.password);
  return client;
}

/**
 * A backend driver on an empty project of its own, where no trigger fires and a job sees no other test's data.
 * Its clock stands still until the test calls `setTime` or `advanceTime`.
 */
export function createIsolatedBackend(startTime = Date.now()) {
  let currentTime = startTime;
  const backend = createBackendDriver({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    clock: { now: () => currentTime },
  });
  return {
    ...backend,
    setTime: (time) => (currentTime = time),
    advanceTime: (durationMs) => (currentTime += durationMs),
  };
}

/** For `assert.rejects`: matches a callable's rejection by its errorCode. */
export function matchRejection(expectedErrorCode) {
  return (error) => {
    if ((error.details?.errorCode ?? error.errorCode) !== expectedErrorCode) throw error;
    return true;
  };
}

/** Resolves to the mails that the local SMTP server has received for `email`, oldest first. */
export async function fetchMails(email) {
  const messages = await (await fetch(`${process.env.PORCHLIGHT_INBOX_URL}/messages`)).json();
  return messages.filter(({ recipients }) => recipients.includes(email));
}
