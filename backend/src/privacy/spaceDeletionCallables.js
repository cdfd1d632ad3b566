import { getSpacePurgeTime } from '@porchlight/common/privacy';
import { idSchema } from '@porchlight/common/schemas';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import * as v from 'valibot';
import { addUpdatedAt, getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { defineTrigger } from '../functions/defineTrigger.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { applySpaceDeletion } from './spaceDeletion.js';

const OWNER_OPTIONS = { argumentSchema: v.strictObject({ spaceId: idSchema }), callerRoles: ['owner'] };

/** Stores `getPurgeTime(space, memberships, now)` as the space's purgeAt, and resolves to `{ purgeAt }`. */
async function changePurgeTime(context, spaceId, getPurgeTime) {
  const { firestore, clock, caller } = context;
  const { purgeAt, previousPurgeAt } = await firestore.runTransaction(async (transaction) => {
    const spaceRef = firestore.doc(`spaces/${spaceId}`);
    const space = await getRequiredDocument(transaction, spaceRef);
    if (space.ownerId !== caller.userId) {
      const message = `Expected ownerId=${caller.userId}, got ownerId=${space.ownerId}`;
      throw createRejection('permission-denied', 'role-not-permitted', message);
    }
    const memberships = await getMemberships(firestore, spaceId, transaction);
    const fields = { purgeAt: getPurgeTime(space, memberships, clock.now()) };
    transaction.update(spaceRef, addUpdatedAt(fields));
    return { ...fields, previousPurgeAt: space.purgeAt };
  });
  await applySpaceDeletion(context, spaceId, previousPurgeAt);
  return { purgeAt };
}

export const requestSpaceDeletion = defineCallable(OWNER_OPTIONS, ({ spaceId }, context) =>
  changePurgeTime(context, spaceId, getSpacePurgeTime),
);

export const cancelSpaceDeletion = defineCallable(OWNER_OPTIONS, ({ spaceId }, context) =>
  changePurgeTime(context, spaceId, ({ purgeAt }, _memberships, now) => {
    if (!purgeAt || purgeAt > now) return null;
    throw createRejection('failed-precondition', 'space-deletion-final', `purgeAt=${purgeAt} precedes now=${now}`);
  }),
);

export const retrySpaceDeletionChange = defineTrigger(
  onDocumentUpdated,
  { document: 'spaces/{spaceId}' },
  async ({ data: { before, after }, params }, context) => {
    const previousPurgeAt = before.get('purgeAt');
    if (previousPurgeAt !== after.get('purgeAt')) await applySpaceDeletion(context, params.spaceId, previousPurgeAt);
  },
);
