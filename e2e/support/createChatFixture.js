import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createIsolatedBackend } from './emulators.js';

/** A space on a backend where no trigger fires. Each write resolves to its event, which the test delivers. */
export async function createChatFixture() {
  const backend = createIsolatedBackend();
  const [owner, adult, child] = await Promise.all(['Owner', 'Adult', 'Child'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { adult, child } });

  async function writeMessage({ userId }, documentId, operation, fields) {
    const messageRef = backend.firestore.doc(`spaces/${spaceId}/messages/${documentId}`);
    const before = await messageRef.get();
    backend.advanceTime(1);
    const [result] = await backend.commitAs(userId, [
      { spaceId, collection: 'messages', documentId, operation, fields },
    ]);
    assert.equal(result.status, 'applied');
    return { messageId: documentId, data: { before, after: await messageRef.get() } };
  }

  return {
    backend,
    owner,
    adult,
    child,
    spaceId,
    sendMessage: (user, fields) =>
      writeMessage(user, randomUUID(), 'create', { threadId: 'general', text: '', sentAt: 1, ...fields }),
    deleteMessage: (user, { messageId }) => writeMessage(user, messageId, 'delete', {}),
    deliverEvent: (event) => backend.functions.processMessageWrite.run(event),
    getGeneralThread: async () => (await backend.getDocuments(`spaces/${spaceId}/threads`))[0],
  };
}
