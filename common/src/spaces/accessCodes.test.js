import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { accessCodeSchema } from './accessCodes.js';

for (const typedCode of ['k7m4xp', ' K7M 4XP\n', 'K7M-4XP', 'k7m\u20134xp', 'K7M\u00a04XP\u200b', 'Ｋ7Ｍ4ＸＰ']) {
  test(`accessCodeSchema outputs K7M4XP for ${JSON.stringify(typedCode)}`, () => {
    assert.equal(v.parse(accessCodeSchema, typedCode), 'K7M4XP');
  });
}

test('accessCodeSchema rejects a wrong length and a path separator', () => {
  for (const typedCode of ['', 'K7M4X', 'K7M4XPP', 'K7M/XP']) {
    assert.equal(v.safeParse(accessCodeSchema, typedCode).success, false);
  }
});
