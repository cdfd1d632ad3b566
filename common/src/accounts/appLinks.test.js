import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAppLink, parseAppLink } from './appLinks.js';

const BASE_URL = 'https://porchlight.test/openAppLink';
const EMAIL_LINK = { action: 'email-code', email: "o'neil+a&b#c?d@porchlight.test", purpose: 'signIn', code: 'K7M4XP' };

test('buildAppLink puts every parameter in the fragment', () => {
  const { origin, pathname, search } = new URL(buildAppLink(BASE_URL, EMAIL_LINK));
  assert.equal(origin + pathname + search, BASE_URL);
});

test('parseAppLink inverts buildAppLink, as an https link and under the app scheme', () => {
  for (const link of [EMAIL_LINK, { action: 'join', code: 'K7M4XP' }]) {
    const url = buildAppLink(BASE_URL, link);
    assert.deepEqual(parseAppLink(url), link);
    assert.deepEqual(parseAppLink(`porchlight://${new URL(url).hash.slice(1)}`), link);
  }
});

test('parseAppLink returns null for a screen link, a truncated link and no link', () => {
  for (const url of [
    'porchlight://spaces/a/chat?code=K7M4XP',
    `${BASE_URL}#join?code=K7M`,
    `${BASE_URL}#leave?code=K7M4XP`,
    BASE_URL,
    null,
  ]) {
    assert.equal(parseAppLink(url), null);
  }
});
