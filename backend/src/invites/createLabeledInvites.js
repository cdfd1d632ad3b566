import { LIMITS } from '@porchlight/common/limits';
import { idSchema, titleSchema } from '@porchlight/common/schemas';
import { INVITABLE_ROLES } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';
import { addInvites } from './addInvites.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  batchId: idSchema,
  role: v.picklist(INVITABLE_ROLES),
  labels: v.pipe(v.array(titleSchema), v.nonEmpty(), v.maxLength(LIMITS.membersPerSpace)),
});

/** The device chooses batchId, so a retry after a lost response creates no second set. */
export const createLabeledInvites = defineCallable({ argumentSchema, callerRoles: ['owner'] }, (args, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const invitesRef = context.firestore.collection(`spaces/${args.spaceId}/invites`);
    const { empty } = await transaction.get(invitesRef.where('batchId', '==', args.batchId).limit(1));
    if (empty) await addInvites(context, transaction, args);
  }),
);
