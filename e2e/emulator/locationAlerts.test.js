import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@porchlight/common/limits';
import { createIsolatedBackend, fetchMails } from '../support/emulators.js';

const START_TIME = Date.parse('2027-03-01T08:00Z');
const INSIDE = { lat: 51.46, lng: -0.3 };
const OUTSIDE = { lat: 51.47, lng: -0.3 };

async function createFixture() {
  const backend = createIsolatedBackend(START_TIME);
  const [owner, adult, child, guest] = await Promise.all(
    ['Maya', 'Daniel', 'Zoe', 'Rose'].map((name) => backend.createUser(name, { emailVerified: true })),
  );
  const spaceId = await backend.createSpace(owner, { members: { adult, child, guest } });
  const [zoneId] = await backend.createDocuments(owner, spaceId, 'safeZones', [
    { name: 'School', ...INSIDE, radiusM: 100, watchedUserIds: [child.userId, owner.userId] },
  ]);

  /** Runs writeDocument(reference), and resolves to a function that delivers its trigger. */
  async function captureWrite(functionName, path, params, writeDocument) {
    const reference = backend.firestore.doc(`spaces/${spaceId}/${path}`);
    const before = await reference.get();
    backend.advanceTime(MINUTE_MS);
    await writeDocument(reference);
    const event = { params: { spaceId, ...params }, data: { before, after: await reference.get() } };
    return () => backend.functions[functionName].run(event);
  }

  const writePoint = (position, { userId } = child) =>
    captureWrite('handleLocationPointWrite', `locationPoints/${userId}`, { userId }, (reference) =>
      position ? reference.set({ ...position, accuracyM: 10, recordedAt: backend.clock.now() }) : reference.delete(),
    );

  return {
    backend,
    spaceId,
    users: { owner, adult, child },
    writePoint,
    async reportPositions(positions, user) {
      for (const position of positions) await (await writePoint(position, user))();
    },
    async editZone(operation, fields) {
      const deliverTrigger = await captureWrite('handleSafeZoneUpdate', `safeZones/${zoneId}`, { zoneId }, () =>
        backend.commitAs(owner.userId, [{ spaceId, collection: 'safeZones', documentId: zoneId, operation, fields }]),
      );
      await deliverTrigger();
    },
    fetchDocuments: (collection) => backend.getDocuments(`spaces/${spaceId}/${collection}`),
    listAlertTypes: (user = owner) =>
      backend.pushGateway.sends.filter(({ userId }) => userId === user.userId).map(({ payload }) => payload.type),
  };
}

test('alerts each owner and adult once, with the time of the transition, under repeated concurrent triggers', async () => {
  const { backend, users, writePoint, fetchDocuments } = await createFixture();
  await backend.firestore.doc(`users/${users.adult.userId}`).update({ emailModuleIds: ['map'] });
  const deliverFirst = await writePoint(INSIDE);
  await deliverFirst();
  await deliverFirst();
  const { sends } = backend.pushGateway;
  assert.deepEqual(sends, []);

  const deliverSecond = await writePoint(INSIDE);
  await Promise.all([deliverSecond(), deliverFirst(), deliverSecond()]);
  assert.deepEqual(sends.map(({ userId }) => userId).sort(), [users.owner.userId, users.adult.userId].sort());
  assert.deepEqual(sends[0].payload.params, { zoneName: 'School', changedAt: START_TIME + MINUTE_MS });
  const subjects = (await fetchMails(users.adult.email)).map(({ subject }) => subject);
  assert.match(subjects.join('|'), /^Zoe arrived at School \([^|]+8:01 UTC\)$/);
  const states = await fetchDocuments('zoneStates');
  assert.deepEqual(
    states.map(({ inside, unsentTransitions }) => [inside, unsentTransitions]),
    [[true, []]],
  );
  assert.doesNotMatch(JSON.stringify([states, sends]), /"Zoe"|51\.46/);
});

test('alerts a watched owner about themselves, and no one about an unwatched member', async () => {
  const { users, reportPositions, listAlertTypes } = await createFixture();
  await reportPositions([INSIDE, INSIDE], users.adult);
  await reportPositions([INSIDE, INSIDE, OUTSIDE, OUTSIDE], users.owner);
  assert.deepEqual(listAlertTypes(), ['zoneArrived', 'zoneLeft']);
});

test('sends an alert on the retry of a trigger that failed after storing the transition', async (context) => {
  const { backend, users, writePoint, reportPositions, listAlertTypes } = await createFixture();
  await reportPositions([INSIDE]);
  const deliverTrigger = await writePoint(INSIDE);
  context.mock.method(backend.pushGateway, 'send', () => Promise.reject(new Error('Unavailable')), { times: 1 });
  await assert.rejects(deliverTrigger(), /Unavailable/);
  await deliverTrigger();
  assert.deepEqual([listAlertTypes(), listAlertTypes(users.adult)], [['zoneArrived'], ['zoneArrived']]);
});

test('keeps no state and sends no alert when a trigger arrives after the point is deleted', async () => {
  const { writePoint, reportPositions, fetchDocuments, listAlertTypes } = await createFixture();
  await reportPositions([INSIDE]);
  const deliverLateTrigger = await writePoint(INSIDE);
  await reportPositions([null]);
  await deliverLateTrigger();
  assert.deepEqual([await fetchDocuments('zoneStates'), listAlertTypes()], [[], []]);
});

test('reports no departure when a zone moves away, and deletes the states of a deleted zone', async () => {
  const { reportPositions, editZone, fetchDocuments, listAlertTypes } = await createFixture();
  await reportPositions([INSIDE, INSIDE]);
  await editZone('update', OUTSIDE);
  await reportPositions([INSIDE, INSIDE]);
  assert.equal((await fetchDocuments('zoneStates'))[0].inside, false);
  await editZone('delete', {});
  await reportPositions([OUTSIDE, OUTSIDE]);
  assert.deepEqual([await fetchDocuments('zoneStates'), listAlertTypes()], [[], ['zoneArrived']]);
});

test('deletes the point and states at a loss of map access, and unwatches a removed member', async () => {
  const { backend, spaceId, users, reportPositions, fetchDocuments } = await createFixture();
  const callOnChild = (name, args) =>
    backend.callAs(users.owner.userId, name, { spaceId, userId: users.child.userId, ...args });
  const countDocuments = async () =>
    (await Promise.all(['locationPoints', 'zoneStates'].map(fetchDocuments))).flat().length;
  await reportPositions([INSIDE]);
  await callOnChild('updateMembership', { role: 'guest', canViewMap: true });
  assert.equal(await countDocuments(), 2);
  await callOnChild('updateMembership', { canViewMap: false });
  assert.equal(await countDocuments(), 0);

  await callOnChild('updateMembership', { role: 'child' });
  await reportPositions([INSIDE]);
  await callOnChild('removeMember');
  assert.equal(await countDocuments(), 0);
  assert.deepEqual((await fetchDocuments('safeZones'))[0].watchedUserIds, [users.owner.userId]);
});
