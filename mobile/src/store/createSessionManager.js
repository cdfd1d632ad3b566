import { createStore } from 'zustand/vanilla';
import { getSignedInUserId, listenToSignedInUser, signOutUser } from '../api/authentication.js';
import { createSerialRunner } from '../sync/createSerialRunner.js';
import { createSession } from './createSession.js';
import { eraseDeletedAccountRows, listStoredUserIds, startStoringStatusKey } from './deletedAccounts.js';
import { selectSignOutReason } from './users.js';

/**
 * Keeps one session open for the signed-in user. `sessionStore` holds `{ status, session }`, where status is
 * 'loading', 'signedOut', 'signedIn' or 'failed' (the device's storage could not be read).
 */
export function createSessionManager({ services, appStore, sessionTasks }) {
  const { firebase, crashReporter } = services;
  const sessionStore = createStore(() => ({ status: 'loading', session: null }));
  const runTransition = createSerialRunner();
  let stopFunctions = [];

  /** A task that throws must neither keep the user from their data nor leave a session open. */
  function runTaskStep(runStep) {
    try {
      return runStep?.();
    } catch (error) {
      crashReporter.reportError(error);
      return undefined;
    }
  }

  async function openSession(userId) {
    try {
      const onSessionExpired = () =>
        runTransition(() => sessionStore.getState().session === session && signOutUser(firebase));
      const session = await createSession({ userId, services, onSessionExpired });
      if (appStore.getState().userId !== userId) await appStore.setState({ userId, signOutReason: null });
      stopFunctions = sessionTasks.map((task) => runTaskStep(() => task.start?.(session)));
      stopFunctions.push(startStoringStatusKey(session));
      sessionStore.setState({ status: 'signedIn', session });
    } catch (error) {
      crashReporter.reportError(error);
      sessionStore.setState({ status: 'failed', session: null });
    }
  }

  async function closeSession({ keepsUnsentEdits }) {
    const { session } = sessionStore.getState();
    sessionStore.setState({ status: 'signedOut', session: null });
    stopFunctions.splice(0).forEach(runTaskStep);
    await appStore.setState({ userId: null });
    if (!session) return;
    const results = await Promise.allSettled(
      sessionTasks.map(async (task) => task.erase?.(session, { keepsUnsentEdits })),
    );
    results.filter(({ status }) => status === 'rejected').forEach(({ reason }) => crashReporter.reportError(reason));
    await session.close({ keepsUnsentEdits });
  }

  async function matchSignedInUser() {
    const userId = getSignedInUserId(firebase);
    const { session } = sessionStore.getState();
    if (userId === session?.userId) return;
    if (session && !userId) appStore.setState({ signOutReason: selectSignOutReason(session.documentStore.getState()) });
    if (session || !userId) await closeSession({ keepsUnsentEdits: true });
    if (userId) await openSession(userId);
  }

  /** The requests run outside a transition, so that a slow connection delays no sign-in. */
  async function eraseDeletedAccounts() {
    const erasedCount = await eraseDeletedAccountRows(services, getSignedInUserId(firebase));
    await runTransition(async () => {
      if (getSignedInUserId(firebase) || (await listStoredUserIds(services)).length > 0) return;
      if (erasedCount > 0 && appStore.getState().signOutReason) appStore.setState({ signOutReason: 'accountDeleted' });
      await Promise.all(sessionTasks.map((task) => task.eraseUnsentData?.(services)));
    });
  }

  const eraseAndSignOut = () => closeSession({ keepsUnsentEdits: false }).finally(() => signOutUser(firebase));
  const syncWithAuthState = () =>
    runTransition(matchSignedInUser).then(eraseDeletedAccounts).catch(crashReporter.reportError);

  return {
    sessionStore,

    /** Firebase Auth makes a network request before it reports a stored user, so the cache opens from our own record. */
    start() {
      return runTransition(async () => {
        await appStore.persist.rehydrate();
        const { userId } = appStore.getState();
        if (userId) await openSession(userId);
        listenToSignedInUser(firebase, syncWithAuthState);
      });
    },

    /** Resolves to the session, or null when signed out, once start-up or a sign-in in progress has ended. */
    waitForSession: () => runTransition(() => sessionStore.getState().session),

    /** Runs `authenticate(firebase)`. The session opens only after all of its steps have ended. */
    runAuthentication: (authenticate) => runTransition(() => authenticate(firebase).finally(matchSignedInUser)),

    retrySession: syncWithAuthState,

    /** Erases everything that this device holds for the user, unsent edits included. */
    signOut: () => runTransition(eraseAndSignOut),

    /** Like signOut, if sendRequest() succeeds. A revocation that it causes waits, and so cannot keep unsent edits. */
    signOutAfterRequest: (sendRequest) => runTransition(() => sendRequest().then(eraseAndSignOut)),
  };
}
