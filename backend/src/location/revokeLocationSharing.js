import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { addUpdatedAt } from '../firestore/documents.js';
import { defineCallable } from '../functions/defineCallable.js';
import { limitPublicCalls } from '../rateLimits/limitPublicCalls.js';
import { getPointRef, getSwitchRef } from './locationDocuments.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  userId: idSchema,
  revocationKey: v.pipe(v.string(), v.uuid()),
});

/**
 * Deletes a point for a device that has signed out and so has no token. The random revocationKey proves that the caller
 * is the reporting device. The result is the same whether or not it matches.
 */
export const revokeLocationSharing = defineCallable(
  { argumentSchema, access: 'public' },
  async ({ revocationKey, ...key }, context) => {
    const { firestore } = context;
    await limitPublicCalls(context, 'revokeLocationSharing');
    const switchRef = getSwitchRef(firestore, key);
    const hasMatchingKey = (snapshot) => snapshot.get('revocationKey') === revocationKey;
    // A transactional read locks the document, which would let a caller without the key delay the member's writes.
    if (!hasMatchingKey(await switchRef.get())) return;
    await firestore.runTransaction(async (transaction) => {
      if (!hasMatchingKey(await transaction.get(switchRef))) return;
      transaction.update(switchRef, addUpdatedAt({ revocationKey: null }));
      transaction.delete(getPointRef(firestore, key));
    });
  },
);
