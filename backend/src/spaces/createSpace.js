import { spaceDefinition } from '@porchlight/common/collections';
import { getDefaultModuleIds } from '@porchlight/common/modules';
import { getNextMidnightInstant } from '@porchlight/common/time';
import * as v from 'valibot';
import { addGeneralThread } from '../chat/addGeneralThread.js';
import { addSyncFields, getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { addMembership } from './addMembership.js';

const argumentSchema = v.strictObject({
  spaceId: v.pipe(v.string(), v.uuid()),
  ...v.pick(spaceDefinition.schema, ['name', 'type', 'timeZone']).entries,
});

/** The device chooses spaceId, so a retry after a lost response creates no second space. */
export const createSpace = defineCallable({ argumentSchema }, ({ spaceId, ...fields }, context) => {
  const { firestore, clock, caller } = context;
  return firestore.runTransaction(async (transaction) => {
    const spaceRef = firestore.doc(`spaces/${spaceId}`);
    const existingSpace = (await transaction.get(spaceRef)).data();
    if (existingSpace?.ownerId === caller.userId) return { spaceId };
    if (existingSpace) throw createRejection('already-exists', 'invalid-argument', `spaceId=${spaceId} is in use`);

    const user = await getRequiredDocument(transaction, firestore.doc(`users/${caller.userId}`));
    addMembership(context, transaction, { spaceId, user, role: 'owner', existingMemberships: [] });
    const space = v.parse(spaceDefinition.documentSchema, {
      ...fields,
      spaceId,
      ownerId: caller.userId,
      enabledModules: getDefaultModuleIds(fields.type),
      nextRolloverAt: getNextMidnightInstant(clock.now(), fields.timeZone),
    });
    transaction.create(spaceRef, addSyncFields(space));
    addGeneralThread(context, transaction, spaceId);
    return { spaceId };
  });
});
