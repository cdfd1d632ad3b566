// The emulator ignores indexes, while production rejects a query that has none.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { COLLECTION_DEFINITIONS } from '@porchlight/common/collections';
import { getExportFields, SPACE_CONTENT_DEFINITIONS } from '@porchlight/common/privacy';
import { planQuery } from '@porchlight/mobile/src/sync/queryPlans.js';
import { readProductSources } from '../support/readProductSources.js';
import { extractQueries } from './indexes/extractQueries.js';
import { findServingIndexes } from './indexes/findServingIndexes.js';
import { parseSources } from './indexes/parseSources.js';

const indexConfig = JSON.parse(readFileSync(new URL('../../backend/firestore.indexes.json', import.meta.url), 'utf8'));

/** Evaluates every read plan for every reader role, with and without a cursor. */
function getListenerQueries() {
  const now = Date.now();
  return COLLECTION_DEFINITIONS.flatMap(({ collection, readerRoles, getReadPlan }) =>
    readerRoles.flatMap((role) => {
      const membership = { userId: 'user1', role, canViewMap: true };
      const readPlan = getReadPlan({ userId: 'user1', spaceId: 'space1', membership, now });
      return (readPlan ? [null, now] : []).map((cursor) => ({
        location: `getReadPlan for role=${role}`,
        collection,
        ...planQuery(readPlan, { cursor, serverTime: now }).query,
      }));
    }),
  );
}

/** The queries of backend/src/privacy/definitionQueries.js. */
function getDefinitionQueries() {
  return SPACE_CONTENT_DEFINITIONS.flatMap((definition) => {
    const { collection } = definition;
    return [
      { location: 'getTombstoneQuery', collection, isGroup: true, filters: [['deletedAt', '<=']] },
      { location: 'getExportQuery', collection, anyOf: getExportFields(definition).map((name) => [name, '==']) },
    ];
  });
}

const queries = [
  ...getListenerQueries(),
  ...getDefinitionQueries(),
  ...extractQueries(parseSources(readProductSources())),
];

test('has an index for every query of the app and the functions', (testContext) => {
  testContext.diagnostic(`queryCount=${queries.length}`);
  assert.ok(queries.some(({ location }) => location.startsWith('backend/')));
  assert.deepEqual(
    queries.filter((query) => !findServingIndexes(query, indexConfig)).map((query) => JSON.stringify(query)),
    [],
  );
});

test('has no composite index that no query uses', () => {
  const usedIndexes = queries.flatMap((query) => findServingIndexes(query, indexConfig));
  assert.deepEqual(
    indexConfig.indexes.filter((index) => !usedIndexes.includes(index)).map((index) => JSON.stringify(index)),
    [],
  );
});

test('finds the queries without an index in sample code', () => {
  const sampleCode = `
    const getPets = (db, spaceId) => db.collection(\`spaces/\${spaceId}/pets\`);
    const findOwned = (db, { name, field }) => db.collectionGroup(name).where(field, '==', 1);
    export function runQueries(db) {
      getPets(db).where('kind', '==', 1).where('size', '==', 1);
      getPets(db).where('kind', '==', 1).orderBy('age');
      getPets(db).where('kind', '==', 1).orderBy('age', 'desc');
      getPets(db).where('notes', '==', 1);
      for (const [name, field] of Object.entries({ pets: 'keeperId', toys: 'buyerId' })) findOwned(db, { name, field });
      query(collection(db, 'toys'), where('kind', '==', 1), where('age', '>', 1));
    }`;
  const createEntry = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
  const sampleConfig = {
    indexes: [{ collectionGroup: 'pets', queryScope: 'COLLECTION', fields: ['kind', 'age'].map(createEntry) }],
    fieldOverrides: [
      { collectionGroup: 'pets', fieldPath: 'notes', indexes: [] },
      {
        collectionGroup: 'pets',
        fieldPath: 'keeperId',
        indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
      },
    ],
  };
  assert.deepEqual(
    extractQueries(parseSources({ 'sample.js': sampleCode }))
      .filter((query) => !findServingIndexes(query, sampleConfig))
      .map(({ collection, filters, orderBy }) => [collection, ...filters, ...orderBy].flat().join(' ')),
    ['toys buyerId ==', 'pets kind == age desc', 'pets notes ==', 'toys kind == age >'],
  );
});

test('throws for a query whose field is known only at run time', () => {
  const sources = parseSources({ 'sample.js': "db.collection('pets').where(request.field, '==', 1);" });
  assert.throws(() => extractQueries(sources), /sample\.js:1/);
});
