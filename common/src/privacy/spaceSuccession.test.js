import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../limits/index.js';
import { getSpacePurgeTime, selectSuccessor } from './spaceSuccession.js';

const owner = { userId: 'owner', role: 'owner', joinedAt: 0 };
const childProfile = { userId: 'profile', role: 'child', isChildProfile: true, joinedAt: 1 };
const child = { userId: 'child', role: 'child', joinedAt: 2 };
const guest = { userId: 'guest', role: 'guest', joinedAt: 3 };
const createAdult = (userId, joinedAt) => ({ userId, role: 'adult', joinedAt });

test('selects the adult with the lowest joinedAt, then the lowest userId, in any input order', () => {
  const memberships = [owner, child, guest, createAdult('a', 9), createAdult('c', 5), createAdult('b', 5)];
  assert.equal(selectSuccessor(memberships).userId, 'b');
  assert.equal(selectSuccessor(memberships.toReversed()).userId, 'b');
});

test('selects no successor among children and guests', () => {
  assert.equal(selectSuccessor([owner, childProfile, child, guest]), undefined);
});

test('grants 14 days only if another member has an account, and never postpones purgeAt', () => {
  assert.equal(getSpacePurgeTime({ purgeAt: null }, [owner, childProfile], 100), 100);
  assert.equal(getSpacePurgeTime({ purgeAt: null }, [owner, child], 100), 100 + 14 * DAY_MS);
  assert.equal(getSpacePurgeTime({ purgeAt: 500 }, [owner, guest], 100), 500);
});
