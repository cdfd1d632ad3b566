import { epochMsSchema } from '@porchlight/common/schemas';
import getStringHash from 'string-hash';
import * as v from 'valibot';
import { getSourceKeySpaceId } from './sources.js';

// Each source has an index row and shard rows: cache/{sourceKey}/index and cache/{sourceKey}/{shardCount}-{index}.
// The shard count is part of the key, so the previous shards stay whole until the index row names the new ones.

const CACHE_PREFIX = 'cache/';
const CACHE_FORMAT_VERSION = 1;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a row under 512 KB. */
const MAX_ROW_LENGTH = 170_000;

const MAX_SHARD_COUNT = 4096;

/** The shards of one read are parsed in one task, during which the app draws nothing. */
const SHARDS_PER_READ = 4;

const indexSchema = v.object({
  formatVersion: v.literal(CACHE_FORMAT_VERSION),
  shardCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_SHARD_COUNT)),
  cursor: v.nullable(epochMsSchema),
  isSynced: v.boolean(),
});

const getIndexKey = (sourceKey) => `${CACHE_PREFIX}${sourceKey}/index`;
const getShardKeys = (sourceKey, shardCount) =>
  Array.from({ length: shardCount }, (_value, index) => `${CACHE_PREFIX}${sourceKey}/${shardCount}-${index}`);

const hasSameElements = (left, right) =>
  left.length === right?.length && left.every((element, index) => element === right[index]);

/** Returns the shards of `documents` and the rows of those that differ from storedShards. */
function createShards(sourceKey, documents, storedShards, shardCount = storedShards.length || 1) {
  const shards = Array.from({ length: shardCount }, () => []);
  for (const document of documents) shards[getStringHash(document.id) % shardCount].push(document);

  const changedRows = [];
  for (const [index, key] of getShardKeys(sourceKey, shardCount).entries()) {
    if (shardCount === storedShards.length && hasSameElements(shards[index], storedShards[index])) continue;
    const text = JSON.stringify(shards[index]);
    const canSplit = shardCount < Math.min(documents.length, MAX_SHARD_COUNT);
    if (text.length > MAX_ROW_LENGTH && canSplit)
      return createShards(sourceKey, documents, storedShards, shardCount * 2);
    changedRows.push([key, text]);
  }
  return { shards, changedRows };
}

export function createCacheStorage(storage) {
  // An index row that outlived its shards would read as a corrupt cache.
  const removeSources = (prefix) => storage.removeRowsByPrefix(prefix, (key) => key.endsWith('/index'));
  const removeSource = (sourceKey) => removeSources(`${CACHE_PREFIX}${sourceKey}/`);

  return {
    /**
     * Resolves to `{ shards, cursor, isSynced }`, or null if nothing is stored in this format. Throws on a corrupt row,
     * or if parseStoredDocument returns null.
     */
    async readSource(sourceKey, parseStoredDocument) {
      // Most sources have one shard, and so need one read.
      const [index, onlyRow] = await storage.readRows([getIndexKey(sourceKey), ...getShardKeys(sourceKey, 1)]);
      const isOtherFormat = Number.isInteger(index?.formatVersion) && index.formatVersion !== CACHE_FORMAT_VERSION;
      if (index === undefined || isOtherFormat) return null;
      const { shardCount } = v.parse(indexSchema, index);
      const parseShard = (row) => (Array.isArray(row) ? row.map(parseStoredDocument) : [null]);
      const shards = shardCount === 1 ? [parseShard(onlyRow)] : [];
      const unreadKeys = getShardKeys(sourceKey, shardCount).slice(shards.length);
      while (unreadKeys.length > 0)
        shards.push(...(await storage.readRows(unreadKeys.splice(0, SHARDS_PER_READ))).map(parseShard));
      if (shards.some((shard) => shard.includes(null)))
        throw new Error(`Corrupt cache shard for sourceKey=${sourceKey}`);
      return { shards, cursor: index.cursor, isSynced: index.isSynced };
    },

    /** Writes the changed shards, then the cursor, and resolves to the shards now stored. */
    async writeSource(sourceKey, { documents, storedShards, cursor, isSynced, isCancelled }) {
      const { shards, changedRows } = createShards(sourceKey, documents, storedShards);
      // Without a readable index row, shards of an unknown count can remain.
      await Promise.all([storedShards.length === 0 && removeSource(sourceKey), storage.writeRows(changedRows)]);
      if (isCancelled()) return [];
      const index = { formatVersion: CACHE_FORMAT_VERSION, shardCount: shards.length, cursor, isSynced };
      await storage.writeRows([[getIndexKey(sourceKey), JSON.stringify(index)]]);
      if (shards.length !== storedShards.length) await storage.removeRows(getShardKeys(sourceKey, storedShards.length));
      return shards;
    },

    async listSpaceIds() {
      const keys = await storage.listKeys(CACHE_PREFIX);
      return [...new Set(keys.map((key) => getSourceKeySpaceId(key.slice(CACHE_PREFIX.length))))].filter(Boolean);
    },

    removeSource,
    removeSpace: (spaceId) => removeSources(`${CACHE_PREFIX}${spaceId}/`),
    removeAll: () => removeSources(CACHE_PREFIX),
  };
}
