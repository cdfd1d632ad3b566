import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '@porchlight/common/limits';
import { createListItems } from '../../dev/seed/seedShopping.js';
import { createIsolatedBackend } from '../support/emulators.js';

test('runCleanup deletes an item that arrived after its checklist was deleted, and no other item', async () => {
  const backend = createIsolatedBackend();
  const [owner, guest] = await Promise.all(['Owner', 'Guest'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { guest } });
  const checklists = [{ name: 'Camping' }, { name: 'Swimming' }];
  const [deletedListId, keptListId] = await backend.createDocuments(owner, spaceId, 'checklists', checklists);
  backend.advanceTime(1);
  await backend.commitAs(owner.userId, [
    { spaceId, collection: 'checklists', documentId: deletedListId, operation: 'delete' },
  ]);
  const [orphanId] = await createListItems(backend, guest, { spaceId, listId: deletedListId }, [{ text: 'Tent' }]);
  const [keptId] = await createListItems(backend, guest, { spaceId, listId: keptListId }, [{ text: 'Towel' }]);
  const getItem = (itemId) => backend.getDocument(`spaces/${spaceId}/listItems/${itemId}`);

  await backend.runJob('runCleanup');
  assert.equal((await getItem(orphanId)).text, 'Tent', 'Undo can still restore the checklist');

  backend.advanceTime(LIMITS.tombstoneRetentionMs - DAY_MS);
  await backend.runJob('runCleanup');
  const { text, deletedAt } = await getItem(orphanId);
  assert.deepEqual([text, deletedAt], [undefined, backend.clock.now()]);
  assert.equal((await getItem(keptId)).text, 'Towel');
});
