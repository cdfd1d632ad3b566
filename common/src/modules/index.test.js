import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPACE_TYPES } from '../spaces/index.js';
import { getDefaultModuleIds, isModuleAvailable } from './index.js';

test('enables map by default only in a household', () => {
  assert.deepEqual(
    SPACE_TYPES.filter((type) => getDefaultModuleIds(type).includes('map')),
    ['household'],
  );
});

test('makes map available to a guest only when it is enabled and canViewMap is true', () => {
  const isMapAvailable = (enabledModules, canViewMap) =>
    isModuleAvailable('map', { space: { enabledModules }, membership: { role: 'guest', canViewMap } });
  assert.equal(isMapAvailable(['map'], true), true);
  assert.equal(isMapAvailable(['map'], false), false);
  assert.equal(isMapAvailable([], true), false);
});
