import { v5 as createNameBasedUuid } from 'uuid';

const ITEM_ID_NAMESPACE = '6f1d3c0e-52b7-4a49-9c55-0b8f6e7a2d14';

/**
 * Returns the same id on every device, so two members who add an item offline create one document. sourceId is the id
 * of the list for a typed item, and of the meal slot for an ingredient. `key` comes from getItemKey.
 */
export function deriveItemId(sourceId, key, sequenceIndex = 0) {
  // JSON escapes an unpaired surrogate, which uuid cannot encode.
  return createNameBasedUuid(JSON.stringify([sourceId, key, sequenceIndex]), ITEM_ID_NAMESPACE);
}

/** Returns the first derived id that is not in the Set usedIds, and adds it. A renamed item still uses its id. */
export function allocateItemId(usedIds, sourceId, key) {
  let id = deriveItemId(sourceId, key);
  for (let sequenceIndex = 1; usedIds.has(id); sequenceIndex += 1) id = deriveItemId(sourceId, key, sequenceIndex);
  usedIds.add(id);
  return id;
}
