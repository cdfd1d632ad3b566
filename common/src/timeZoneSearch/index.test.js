import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeTimeZone, searchTimeZones } from './index.js';

for (const [query, expectedTimeZone] of [
  ['  NEW   york ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['são paulo', 'America/Sao_Paulo'],
  ['sao pau', 'America/Sao_Paulo'],
  ['spain', 'Europe/Madrid'],
  ['España', 'Europe/Madrid'],
  ['nueva york', 'America/New_York'],
  ['londres reino unido', 'Europe/London'],
  ['ciudad de mexico', 'America/Mexico_City'],
  ['alemania', 'Europe/Berlin'],
  ['Kolkata', 'Asia/Calcutta'],
]) {
  test(`searchTimeZones finds ${expectedTimeZone} for ${JSON.stringify(query)}`, () => {
    assert.ok(searchTimeZones(query).includes(expectedTimeZone));
  });
}

test('searchTimeZones lists a principal zone before a minor one, and nothing for an unknown name', () => {
  const timeZones = searchTimeZones('united states').filter((timeZone) => /Boise|New_York/.test(timeZone));
  assert.deepEqual(timeZones, ['America/New_York', 'America/Boise']);
  assert.deepEqual(searchTimeZones('[narnia'), []);
});

test('describeTimeZone names the city for any alias, and falls back to the IANA name', () => {
  assert.equal(describeTimeZone('Asia/Kolkata'), 'Kolkata, India');
  assert.equal(describeTimeZone('US/Eastern', 'es'), 'Nueva York, Estados Unidos');
  assert.equal(describeTimeZone('America/Ciudad_Juarez'), 'America/Ciudad Juarez');
});

test('searchTimeZones lists a match in the description before a match in an IANA alias', () => {
  const timeZones = searchTimeZones('south').filter((timeZone) => /Adelaide|Johannesburg/.test(timeZone));
  assert.deepEqual(timeZones, ['Africa/Johannesburg', 'Australia/Adelaide']);
});
