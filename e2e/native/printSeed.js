// Seeds the emulators and prints `{ users, ids, documentsByPath }`, the data that the native screen tests render.
import { COLLECTION_DEFINITIONS } from '@porchlight/common/collections';
import { serializeDocument } from '../../backend/src/firestore/documents.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { seedScreenData } from '../support/seedScreenData.js';

const backend = createBackendDriver();
const { users, ids } = await seedScreenData(backend);
const { userId } = users.owner;
const { spaceIds } = await backend.getDocument(`users/${userId}`);

const documentsByPath = {};
for (const path of spaceIds.flatMap((spaceId) =>
  COLLECTION_DEFINITIONS.map((definition) => definition.getCollectionPath({ spaceId, userId })),
)) {
  documentsByPath[path] ??= (await backend.getDocuments(path)).map(serializeDocument);
}
const withoutProfile = { userId: 'withoutProfile', email: 'new@porchlight.test' };
console.log(JSON.stringify({ users: { ...users, withoutProfile }, ids, documentsByPath }));
