import { randomUUID } from 'node:crypto';
import { LIMITS } from '@porchlight/common/limits';
import { createDevBackend } from './createDevBackend.js';

export const TEST_PASSWORD = 'porchlight';

/**
 * Calls the product's functions in this process, against the emulators, as any user. The seed and the tests create
 * their data through it, so that data passes the same validation as a user's.
 */
export function createBackendDriver(options) {
  const backend = createDevBackend(options);
  const { auth, firestore, functions, clock } = backend;

  /** A userId of null calls signed out. */
  function callAs(userId, functionName, args = {}, { ipAddress = randomUUID(), token } = {}) {
    const authData = userId && { uid: userId, token: { auth_time: Math.ceil(clock.now() / 1000), ...token } };
    return functions[functionName].run({ auth: authData, data: args, rawRequest: { headers: {}, ip: ipAddress } });
  }

  /** Fills in each mutation's id and editedAt, and resolves to the results. */
  async function commitAs(userId, edits) {
    const mutations = edits.map((edit) => ({ id: randomUUID(), editedAt: clock.now(), fields: {}, ...edit }));
    const results = [];
    while (mutations.length > 0) {
      results.push(
        ...(await callAs(userId, 'commitMutations', { mutations: mutations.splice(0, LIMITS.mutationsPerCall) }))
          .results,
      );
    }
    return results;
  }

  async function commitOrThrow(userId, edits) {
    const rejection = (await commitAs(userId, edits)).find(({ status }) => status === 'rejected');
    if (rejection)
      throw new Error(`Rejected a mutation in collection=${edits[0].collection}: errorCode=${rejection.errorCode}`);
  }

  const getDocument = async (path) => (await firestore.doc(path).get()).data();

  return {
    ...backend,
    callAs,
    commitAs,
    getDocument,
    getDocuments: async (path) =>
      (await firestore.collection(path).get()).docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() })),
    runJob: (functionName) => functions[functionName].run({}),

    async createUser(displayName, { email = `${randomUUID()}@porchlight.test`, emailVerified = false } = {}) {
      const { uid: userId } = await auth.createUser({ email, emailVerified, password: TEST_PASSWORD });
      await callAs(userId, 'createProfile', { displayName });
      return { userId, displayName, email, password: TEST_PASSWORD };
    },

    /** `members` maps a role to a user or a list of users. Resolves to the spaceId. */
    async createSpace(
      owner,
      { name = 'Home', type = 'household', timeZone = 'UTC', enabledModules, members = {} } = {},
    ) {
      const { spaceId } = await callAs(owner.userId, 'createSpace', { spaceId: randomUUID(), name, type, timeZone });
      for (const [role, users] of Object.entries(members)) {
        for (const { userId } of [users].flat()) {
          const { code } = await callAs(owner.userId, 'createInvite', { spaceId, role });
          await callAs(userId, 'redeemInvite', { code });
        }
      }
      if (enabledModules) {
        await commitOrThrow(owner.userId, [
          { spaceId, collection: 'spaces', documentId: spaceId, operation: 'update', fields: { enabledModules } },
        ]);
      }
      return spaceId;
    },

    /** Each of `documents` is its fields, with an optional `id`. Resolves to the ids. */
    async createDocuments(author, spaceId, collection, documents) {
      const edits = documents.map(({ id = randomUUID(), ...fields }) => ({
        spaceId,
        collection,
        documentId: id,
        operation: 'create',
        fields,
      }));
      await commitOrThrow(author.userId, edits);
      return edits.map(({ documentId }) => documentId);
    },
  };
}
