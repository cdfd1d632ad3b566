import { mutationSchema } from '@porchlight/common/mutations';
import * as v from 'valibot';

// Each pending mutation is one row, queue/{mutation.id}, so no write can damage another edit. A rejection replaces
// its mutation's row in one write. These rows are users' data: a new format needs a migration in readRow.

const QUEUE_PREFIX = 'queue/';
const QUEUE_FORMAT_VERSION = 1;

const optionalTextSchema = v.nullish(v.string());
const rowFields = { formatVersion: v.literal(QUEUE_FORMAT_VERSION), id: v.string(), sequenceNumber: v.number() };
const rowSchema = v.union([
  v.object({
    ...rowFields,
    mutation: mutationSchema,
    orderingKey: v.string(),
    label: optionalTextSchema,
    clockTime: v.number(),
    seenEditedAt: v.number(),
  }),
  v.object({
    ...rowFields,
    rejection: v.object({ errorCode: v.string(), label: optionalTextSchema, typedText: optionalTextSchema }),
  }),
]);

function readRow(key, row) {
  const id = key.slice(QUEUE_PREFIX.length);
  if (v.is(rowSchema, row) && row.id === id) return [row];
  // A row from a later release stays on the device until that release runs again.
  if (row?.formatVersion > QUEUE_FORMAT_VERSION) return [];
  return [{ id, sequenceNumber: 0, rejection: { errorCode: 'queue-corrupt' } }];
}

export function createQueueStorage(storage) {
  return {
    /** Resolves to the rows in queue order. An unreadable row becomes a rejection, so that the user learns of it. */
    async readRows() {
      const keys = await storage.listKeys(QUEUE_PREFIX);
      const rows = await storage.readRows(keys);
      return keys
        .flatMap((key, index) => readRow(key, rows[index]))
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    },
    writeRows: (rows) =>
      storage.writeRows(
        rows.map((row) => [QUEUE_PREFIX + row.id, JSON.stringify({ ...row, formatVersion: QUEUE_FORMAT_VERSION })]),
      ),
    removeRows: (ids) => storage.removeRows(ids.map((id) => QUEUE_PREFIX + id)),
  };
}
