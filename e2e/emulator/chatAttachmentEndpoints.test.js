import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@porchlight/common/limits';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createClient } from '../support/emulators.js';

const backend = createBackendDriver();
const { functionsUrl } = await createClient();

async function createCaller(name) {
  const user = await backend.createUser(name);
  const { auth } = await createClient(user);
  return { ...user, headers: { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` } };
}

const [owner, guest, outsider] = await Promise.all(['Owner', 'Guest', 'Outsider'].map(createCaller));
const createSpace = () => backend.createSpace(owner, { members: { guest } });
const downloadFile = ({ headers }, { url }) => fetch(`${functionsUrl}/${url}`, { headers });
const readRejection = async (response) => [response.status, (await response.json()).error.details.errorCode];

function uploadFile(
  { headers },
  { spaceId, attachmentId = randomUUID(), name = 'a.txt', mime = 'text/plain', body = 'a' },
) {
  const metadata = new URLSearchParams({ name, mime });
  return fetch(`${functionsUrl}/uploadAttachment?${new URLSearchParams({ spaceId, attachmentId })}`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/octet-stream', 'X-File-Metadata': metadata },
    body,
  });
}

for (const sizeBytes of [0, 900_000, 900_001, LIMITS.attachmentSizeBytes]) {
  test(`returns the same bytes and name to another member for sizeBytes=${sizeBytes}`, async () => {
    const file = { name: '運動会 отчёт 🎂.pdf', mime: 'application/pdf', body: randomBytes(sizeBytes) };
    const attachment = await (await uploadFile(owner, { ...file, spaceId: await createSpace() })).json();
    assert.deepEqual(attachment, { url: attachment.url, mime: file.mime, sizeBytes });
    const response = await downloadFile(guest, attachment);
    assert.equal(
      response.headers.get('content-disposition'),
      `attachment; filename*=UTF-8''${encodeURIComponent(file.name)}`,
    );
    assert.ok(Buffer.from(await response.arrayBuffer()).equals(file.body));
  });
}

test('rejects an oversized upload, a malformed id and a non-member, and stores nothing', async () => {
  const spaceId = await createSpace();
  const responses = await Promise.all([
    uploadFile(owner, { spaceId, body: Buffer.alloc(LIMITS.attachmentSizeBytes + 1) }),
    uploadFile(owner, { spaceId, attachmentId: '../memberships/x' }),
    uploadFile(outsider, { spaceId }),
    uploadFile({}, { spaceId }),
  ]);
  assert.deepEqual(await Promise.all(responses.map(readRejection)), [
    [400, 'upload-too-large'],
    [400, 'invalid-argument'],
    [403, 'not-a-member'],
    [401, 'session-expired'],
  ]);
  assert.deepEqual(await backend.getDocuments(`spaces/${spaceId}/attachments`), []);
});

test('refuses a download without a valid token, with a revoked one, or without a current membership', async () => {
  const spaceId = await createSpace();
  const attachment = await (await uploadFile(owner, { spaceId })).json();
  const getRejection = async (caller) => readRejection(await downloadFile(caller, attachment));
  const membershipRef = backend.firestore.doc(`spaces/${spaceId}/memberships/${guest.userId}`);
  assert.deepEqual(await getRejection({}), [401, 'session-expired']);
  assert.deepEqual(await getRejection({ headers: { Authorization: 'Bearer malformed' } }), [401, 'session-expired']);
  assert.deepEqual(await getRejection(outsider), [403, 'not-a-member']);
  await membershipRef.update({ tokensValidAfter: Date.now() + 1000 });
  assert.deepEqual(await getRejection(guest), [401, 'session-expired']);
  await membershipRef.delete();
  assert.deepEqual(await getRejection(guest), [403, 'not-a-member']);
});

for (const mime of ['text/html', 'image/svg+xml']) {
  test(`serves ${mime} as an opaque download, and keeps its name inside one header`, async () => {
    const file = { name: 'page"\r\nSet-Cookie: a=b.html', mime, body: '<script>alert(1)</script>' };
    const attachment = await (await uploadFile(owner, { ...file, spaceId: await createSpace() })).json();
    const { headers } = await downloadFile(guest, attachment);
    const expectedHeaders = {
      'cache-control': 'private, no-store',
      'content-disposition': 'attachment; filename="page___Set-Cookie_ a=b.html"',
      'content-security-policy': "default-src 'none'; sandbox",
      'content-type': 'application/octet-stream',
      'set-cookie': null,
      'x-content-type-options': 'nosniff',
    };
    for (const [name, value] of Object.entries(expectedHeaders)) assert.equal(headers.get(name), value, name);
  });
}
