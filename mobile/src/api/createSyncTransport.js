import { getCollectionDefinition, getDocumentPath } from '@porchlight/common/collections';
import { applyMutation } from '@porchlight/common/mutations';
import { disableNetwork, doc, enableNetwork, runTransaction, serverTimestamp } from 'firebase/firestore';
import { AppError } from './AppError.js';
import { applyTimeout } from './applyTimeout.js';
import { getSignedInUserId } from './authentication.js';
import { callFunction } from './callFunction.js';
import { fetchDocuments, listenToDocuments, serializeDocument } from './documents.js';

const PROBE_TIMEOUT_MS = 10_000;

/** Everything that the sync layer needs from Firebase, on behalf of userId. */
export function createSyncTransport(firebase, userId) {
  const { auth, firestore } = firebase;

  /** A request sent under another user's token would attribute this user's edits to them. */
  async function waitForUser() {
    await applyTimeout(auth.authStateReady(), PROBE_TIMEOUT_MS);
    if (getSignedInUserId(firebase) !== userId) throw new AppError('network');
  }

  async function applyInTransaction(transaction, mutation) {
    const definition = getCollectionDefinition(mutation.collection);
    const reference = doc(firestore, getDocumentPath(definition, { ...mutation, userId }));
    const currentDocument = (await transaction.get(reference)).data() ?? null;
    const { status, document } = applyMutation(definition, currentDocument, mutation, { userId });
    if (status === 'rejected') return null;
    if (status === 'applied')
      transaction.set(reference, { createdAt: serverTimestamp(), ...document, updatedAt: serverTimestamp() });
    return { id: mutation.id, status, document: document && serializeDocument(mutation.documentId, document) };
  }

  return {
    async fetchServerTime() {
      await waitForUser();
      return (await callFunction(firebase, 'getServerTime', {}, { timeoutMs: PROBE_TIMEOUT_MS })).serverTime;
    },

    /** Resolves to null if the write is refused, because only commitMutations may reject a mutation. */
    async writeOwnDocument(mutation) {
      await waitForUser();
      try {
        return await applyTimeout(
          runTransaction(firestore, (transaction) => applyInTransaction(transaction, mutation), { maxAttempts: 1 }),
        );
      } catch (error) {
        if (error.code === 'permission-denied') return null;
        throw error;
      }
    },

    async commitMutations(mutations) {
      await waitForUser();
      return (await callFunction(firebase, 'commitMutations', { mutations })).results;
    },

    listenToDocuments: (request, handlers) => listenToDocuments(firebase, request, handlers),
    fetchDocuments: (request) => fetchDocuments(firebase, request),

    /** React Native gives the SDK no connectivity events, so it would wait out its reconnect backoff. */
    async restartListeners() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
      // The SDK delivers the resulting fromCache snapshots in timers. Until they run, stale listeners count as live.
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}
