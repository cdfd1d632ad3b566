import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from './parseSettings.js';

const SETTINGS = { FIREBASE_API_KEY: 'key', FIREBASE_PROJECT_ID: 'demo-porchlight', FIREBASE_APP_ID: 'app' };

test('trims the settings', () => {
  assert.deepEqual(parseSettings({ ...SETTINGS, FIREBASE_API_KEY: ' key\r' }), SETTINGS);
});

test('names every missing setting', () => {
  assert.throws(
    () => parseSettings({ FIREBASE_API_KEY: ' ' }),
    /FIREBASE_API_KEY .*FIREBASE_PROJECT_ID .*FIREBASE_APP_ID is missing/,
  );
});

for (const name of ['FIREBASE_FUNCTIONS_URL', 'SENTRY_DSN']) {
  test(`names ${name} when it is an endpoint without TLS`, () => {
    assert.throws(
      () => parseSettings({ ...SETTINGS, [name]: 'http://porchlight.test' }),
      new RegExp(`${name} must start with https://`),
    );
  });
}
