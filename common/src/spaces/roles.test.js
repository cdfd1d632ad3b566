import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortMembersByRole } from './roles.js';

test('sorts members by role, then by displayName regardless of case and accents', () => {
  const rolesByName = { Zak: 'guest', Leo: 'child', ben: 'guest', Álvaro: 'guest', Tom: 'adult', Uma: 'owner' };
  const memberships = Object.entries(rolesByName).map(([displayName, role]) => ({ displayName, role }));
  assert.deepEqual(
    sortMembersByRole(memberships).map(({ displayName }) => displayName),
    ['Uma', 'Tom', 'Leo', 'Álvaro', 'ben', 'Zak'],
  );
});
