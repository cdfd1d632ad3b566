import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@porchlight/common/limits';
import { getVoteId } from '@porchlight/common/polls';
import { deleteApp } from 'firebase/app';
import { doc, getDoc } from 'firebase/firestore';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createSyncTransport } from '../../mobile/src/api/createSyncTransport.js';
import { createClient, createIsolatedBackend, matchRejection } from '../support/emulators.js';

const CREATION_EVENT = { before: { data: () => undefined } };
const OPEN_POLL_UPDATE_EVENT = { before: { data: () => ({ results: null }) } };

async function createPollFixture(backend = createIsolatedBackend()) {
  const [owner, child, guest] = await Promise.all(['Owner', 'Child', 'Guest'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { enabledModules: ['polls'], members: { child, guest } });
  const fields = { question: 'Where?', options: ['Beach', 'Zoo', 'Park'], closesAt: backend.clock.now() + HOUR_MS };
  const [pollId] = await backend.createDocuments(owner, spaceId, 'polls', [fields]);
  const pollPath = `spaces/${spaceId}/polls/${pollId}`;

  const buildVoteEdit = ({ userId }, optionIndex) => ({
    spaceId,
    collection: 'votes',
    documentId: getVoteId(pollId, userId),
    operation: 'create',
    fields: { pollId, optionIndex },
    editedAt: backend.clock.now(),
  });

  async function commitEdit({ userId }, edit) {
    const [{ status, errorCode }] = await backend.commitAs(userId, [edit]);
    return errorCode ?? status;
  }

  const runTrigger = (functionName, data) => backend.functions[functionName].run({ params: { spaceId, pollId }, data });
  return {
    ...{ backend, owner, child, guest, spaceId, pollId, pollPath, closesAt: fields.closesAt },
    ...{ buildVoteEdit, commitEdit, runTrigger },
    castVote: (user, optionIndex) => commitEdit(user, buildVoteEdit(user, optionIndex)),
    closePoll: ({ userId }) => backend.callAs(userId, 'closePoll', { spaceId, pollId }),
  };
}

test('counts the last vote of each member, and writes the totals once', async () => {
  const { backend, owner, child, guest, pollPath, closesAt, castVote, closePoll } = await createPollFixture();
  await Promise.all([castVote(owner, 0), castVote(child, 0), castVote(guest, 1)]);
  backend.setTime(closesAt - 1);
  assert.equal(await castVote(child, 1), 'applied');
  await assert.rejects(closePoll(owner), matchRejection('poll-still-open'));

  backend.setTime(closesAt);
  await assert.rejects(closePoll(await backend.createUser('Outsider')), matchRejection('not-a-member'));
  assert.deepEqual(await closePoll(child), { results: [1, 2, 0] });
  const closedPoll = await backend.getDocument(pollPath);
  assert.deepEqual(await closePoll(guest), { results: [1, 2, 0] });
  assert.deepEqual(await backend.getDocument(pollPath), closedPoll);
});

test('rejects a vote with poll-closed when it was cast before closesAt and arrives at closesAt', async () => {
  const { backend, child, guest, closesAt, buildVoteEdit, commitEdit } = await createPollFixture();
  const [deliveredEdit, lateEdit] = [buildVoteEdit(guest, 0), buildVoteEdit(child, 0)];
  await commitEdit(guest, deliveredEdit);
  backend.setTime(closesAt);
  assert.equal(await commitEdit(child, lateEdit), 'poll-closed');
  assert.equal(await commitEdit(guest, deliveredEdit), 'superseded');
});

test('counts a vote that was accepted before closesAt and committed after closePoll', async () => {
  const { backend, owner, pollId, pollPath, closesAt, castVote, runTrigger } = await createPollFixture();
  await castVote(owner, 2);
  const event = { after: { data: () => ({ pollId }) } };
  await runTrigger('handleVoteWrite', event);
  assert.equal((await backend.getDocument(pollPath)).results, null);

  backend.setTime(closesAt);
  await backend.firestore.doc(pollPath).update({ results: [0, 0, 0] });
  await runTrigger('handleVoteWrite', event);
  assert.deepEqual((await backend.getDocument(pollPath)).results, [0, 0, 1]);
});

test('notifies each other member once when the creation event is delivered twice', async () => {
  const { backend, child, guest, runTrigger } = await createPollFixture();
  await runTrigger('handlePollWrite', CREATION_EVENT);
  await runTrigger('handlePollWrite', CREATION_EVENT);
  const sends = backend.pushGateway.sends.filter(({ payload }) => payload.type === 'pollCreated');
  assert.deepEqual(sends.map(({ userId }) => userId).sort(), [child.userId, guest.userId].sort());
});

for (const { optionIndexes, results, ...expectedParams } of [
  { optionIndexes: [1, 1, 0], results: [1, 2, 0], context: 'winner', winningOptions: 'Zoo' },
  { optionIndexes: [2, 0], results: [1, 0, 1], context: 'tie', winningOptions: 'Beach · Park' },
  { optionIndexes: [], results: [0, 0, 0], context: 'noVotes', winningOptions: '' },
]) {
  test(`closeDuePolls closes a poll, and each member is notified once with context=${expectedParams.context}`, async () => {
    const { backend, owner, child, guest, pollPath, closesAt, castVote, runTrigger } = await createPollFixture();
    const users = [owner, child, guest];
    await Promise.all(optionIndexes.map((optionIndex, userIndex) => castVote(users[userIndex], optionIndex)));
    backend.setTime(closesAt - 1);
    await backend.runJob('closeDuePolls');
    assert.equal((await backend.getDocument(pollPath)).results, null);

    backend.setTime(closesAt);
    await backend.runJob('closeDuePolls');
    assert.deepEqual((await backend.getDocument(pollPath)).results, results);
    await runTrigger('handlePollWrite', OPEN_POLL_UPDATE_EVENT);
    await runTrigger('handlePollWrite', OPEN_POLL_UPDATE_EVENT);
    const sends = backend.pushGateway.sends.filter(({ payload }) => payload.type === 'pollClosed');
    assert.deepEqual(sends.map(({ userId }) => userId).sort(), users.map(({ userId }) => userId).sort());
    assert.deepEqual(sends[0].payload.params, { question: 'Where?', ...expectedParams });
  });
}

test('accepts a queued vote and notifies no one while the module is off', async () => {
  const { backend, child, spaceId, castVote, runTrigger } = await createPollFixture();
  await backend.firestore.doc(`spaces/${spaceId}`).update({ enabledModules: [] });
  await runTrigger('handlePollWrite', CREATION_EVENT);
  assert.equal(await castVote(child, 0), 'applied');
  assert.deepEqual(
    backend.pushGateway.sends.filter(({ payload }) => payload.moduleId === 'polls'),
    [],
  );
});

test('erases the votes of a deleted poll, and rejects further votes with poll-deleted', async () => {
  const { backend, owner, child, spaceId, pollId, castVote, commitEdit, runTrigger } = await createPollFixture();
  await castVote(child, 0);
  backend.advanceTime(1);
  await commitEdit(owner, { spaceId, collection: 'polls', documentId: pollId, operation: 'delete' });
  await runTrigger('handlePollWrite', OPEN_POLL_UPDATE_EVENT);
  assert.equal(await castVote(owner, 0), 'poll-deleted');
  assert.deepEqual(await backend.getDocuments(`spaces/${spaceId}/votes`), []);
});

test("denies a direct vote after closesAt, and a get of another member's missing vote", async (testContext) => {
  const { backend, owner, child, spaceId, pollId, pollPath, buildVoteEdit } =
    await createPollFixture(createBackendDriver());
  const client = await createClient(owner);
  testContext.after(() => deleteApp(client.firestore.app));
  const { writeOwnDocument } = createSyncTransport(client, owner.userId);

  assert.equal((await writeOwnDocument(buildVoteEdit(owner, 0))).status, 'applied');
  const otherVotePath = `spaces/${spaceId}/votes/${getVoteId(pollId, child.userId)}`;
  await assert.rejects(getDoc(doc(client.firestore, otherVotePath)), { code: 'permission-denied' });
  await backend.firestore.doc(pollPath).update({ closesAt: Date.now() - 1000 });
  assert.equal(await writeOwnDocument(buildVoteEdit(owner, 1)), null);
});
