import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeAvatar } from './avatars.js';

function createServices(encodeJpeg) {
  const deletedUris = [];
  return { deletedUris, pickers: { encodeJpeg }, files: { deleteTemporaryFile: (uri) => deletedUris.push(uri) } };
}

test('deletes the picked file and the encoded file', async () => {
  const services = createServices(async () => ({ uri: 'encoded', base64: '/9j/' }));
  assert.equal(await encodeAvatar(services, { uri: 'picked' }), '/9j/');
  assert.deepEqual(services.deletedUris, ['encoded', 'picked']);
});

test('deletes the picked file and throws avatar-unreadable when encodeJpeg fails', async () => {
  const services = createServices(() => Promise.reject(new Error('Unsupported format')));
  await assert.rejects(encodeAvatar(services, { uri: 'picked' }), { errorCode: 'avatar-unreadable' });
  assert.deepEqual(services.deletedUris, ['picked']);
});
