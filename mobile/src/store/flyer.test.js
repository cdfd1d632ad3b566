import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recognizeFlyer } from './flyer.js';

const IMAGE = { uri: 'picked.heic' };

function createSession(recognizeText) {
  const fileUris = new Set([IMAGE.uri]);
  async function encodeJpeg() {
    fileUris.add('encoded.jpg');
    return { uri: 'encoded.jpg' };
  }
  const services = {
    pickers: { encodeJpeg },
    files: { deleteTemporaryFile: (uri) => fileUris.delete(uri) },
    textRecognizer: { recognizeText },
  };
  return { services, fileUris };
}

test('keeps the re-encoded photo until recognition ends, then deletes it', async () => {
  const session = createSession(async (uri) => {
    await Promise.resolve();
    return session.fileUris.has(uri) ? ['Bake sale'] : [];
  });
  assert.deepEqual(await recognizeFlyer(session, IMAGE), ['Bake sale']);
  assert.deepEqual([...session.fileUris], [IMAGE.uri]);
});

test('deletes the re-encoded photo when recognition fails', async () => {
  const session = createSession(() => Promise.reject(new Error('Model not downloaded')));
  await assert.rejects(recognizeFlyer(session, IMAGE), { errorCode: 'flyer-recognition-failed' });
  assert.deepEqual([...session.fileUris], [IMAGE.uri]);
});
