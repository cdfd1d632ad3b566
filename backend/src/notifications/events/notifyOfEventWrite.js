import { setTimeout as waitMs } from 'node:timers/promises';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineTrigger } from '../../functions/defineTrigger.js';
import { handleEventWrite } from './handleEventWrite.js';

/** A device commits the documents of one edit of a series concurrently, not atomically. */
const RELATED_WRITE_DELAY_MS = 2000;

export const notifyOfEventWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/events/{eventId}' },
  ({ params, data, time }, context) =>
    handleEventWrite(context, {
      ...params,
      before: data.before.data(),
      after: data.after.data(),
      waitForRelatedWrites: () => waitMs(Math.max(0, Date.parse(time) + RELATED_WRITE_DELAY_MS - context.clock.now())),
    }),
);
