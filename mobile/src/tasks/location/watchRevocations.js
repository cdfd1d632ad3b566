import { MINUTE_MS } from '@porchlight/common/limits';
import { sendRevocations } from '../../store/location/revocations.js';

/** Deletes the points of users who signed out, as soon as the server is reachable. Returns a function that stops it. */
export function watchRevocations({ services, sessionStore, waitForSession }) {
  let retryTimer;

  async function sendOrRetry() {
    const isComplete = await sendRevocations(services).catch(services.crashReporter.reportError);
    clearTimeout(retryTimer);
    if (isComplete === false) retryTimer = setTimeout(sendOrRetry, MINUTE_MS);
  }

  const stopFunctions = [
    // The store also changes at start-up. waitForSession resolves once a sign-out has stored its revocations.
    sessionStore.subscribe(() => waitForSession().then(sendOrRetry)),
    services.lifecycle.onNetworkChange((isConnected) => isConnected && sendOrRetry()),
    services.lifecycle.onActiveChange((isActive) => isActive && sendOrRetry()),
    () => clearTimeout(retryTimer),
  ];
  return () => stopFunctions.forEach((stopListening) => stopListening());
}
