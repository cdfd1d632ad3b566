// PERMISSION_COLLECTIONS=events,listItems limits the run to those collections.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { COLLECTION_DEFINITIONS } from '@porchlight/common/collections';
import { setLogLevel } from 'firebase/firestore/lite';
import { readProductSources } from '../../support/readProductSources.js';
import { createIsolatedBackend } from '../../support/emulators.js';
import { createAccessCells } from './createAccessCells.js';
import { createFixture } from './createFixture.js';
import { createValidationCells } from './createValidationCells.js';

/** Hundreds of concurrent requests delay the emulator past its lock timeout, for every test file. */
const CONCURRENT_FIXTURE_COUNT = 8;

const rules = readFileSync(new URL('../../../backend/firestore.rules', import.meta.url), 'utf8');
const cases = await Promise.all(
  readdirSync(new URL('cases', import.meta.url)).map(async (name) => (await import(`./cases/${name}`)).default),
);
const selectedCollections = process.env.PERMISSION_COLLECTIONS?.split(',');
const backend = createIsolatedBackend();

/** A denied request changes nothing, so those cells share a fixture. Each allowed cell has its own. */
function groupCellsByFixture(cells) {
  const cellsByKey = new Map();
  for (const cell of cells) {
    const key = cell.isExpected ? cell : `${cell.actor}/${cell.isOwn}/${cell.state}`;
    cellsByKey.set(key, [...(cellsByKey.get(key) ?? []), cell]);
  }
  return cellsByKey;
}

/** Resolves to a description of each cell whose result differs from the expected one. */
async function findMismatches(permissionCase, cells) {
  const mismatches = [];
  const groupIterator = groupCellsByFixture(cells).values();
  async function runRemainingGroups() {
    for (const groupCells of groupIterator) {
      const fixture = await createFixture(backend, permissionCase, groupCells[0]);
      // In order, since each write locks the fixture's document.
      for (const { title, actor, isExpected, tryRequest } of groupCells) {
        if ((await tryRequest(fixture)) === isExpected) continue;
        mismatches.push(`${title} as ${actor}: expected ${isExpected ? 'allowed' : 'denied'}`);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_FIXTURE_COUNT }, runRemainingGroups));
  return mismatches.sort();
}

/** Returns the collections in the literal paths that the functions pass to the Admin SDK. */
function findServerCollections() {
  const pathMatches = Object.values(readProductSources())
    .join()
    .matchAll(/\.(?:doc|collection|collectionGroup)\(\s*(['`])(.+?)\1/g);
  return [...pathMatches]
    .filter(([call, , path]) => !call.startsWith('.doc') || path.includes('/'))
    .flatMap(([, , path]) => path.split('/').filter((segment, index) => index % 2 === 0 && /^\w+$/.test(segment)));
}

before(async () => {
  // The SDK logs each denied request.
  setLogLevel('silent');
  await initializeTestEnvironment({ projectId: backend.firestore.projectId, firestore: { rules } });
});

test('has a case for every collection in the definitions, the rules and the functions', () => {
  const ruleCollections = [...rules.matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g)].map(([, collection]) => collection);
  assert.ok(ruleCollections.includes('memberships'));
  const collections = selectedCollections ?? [
    ...COLLECTION_DEFINITIONS.map(({ collection }) => collection),
    ...ruleCollections,
    ...findServerCollections(),
  ];
  assert.deepEqual(
    [...new Set(collections)].filter((name) => !cases.some(({ collection }) => collection === name)),
    [],
  );
});

for (const permissionCase of cases.filter(({ collection }) => selectedCollections?.includes(collection) ?? true)) {
  test(`allows exactly the listed actors and values in ${permissionCase.collection}`, async (testContext) => {
    backend.setTime(Date.now());
    const { context } = await createFixture(backend, permissionCase, { actor: 'owner', isOwn: true, state: 'stored' });
    const cells = [...createAccessCells(permissionCase), ...createValidationCells(permissionCase, context)];
    testContext.diagnostic(`cellCount=${cells.length}`);
    assert.deepEqual(await findMismatches(permissionCase, cells), []);
  });
}
