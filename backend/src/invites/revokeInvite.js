import { idSchema } from '@porchlight/common/schemas';
import { accessCodeSchema } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { addInvites } from './addInvites.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  code: accessCodeSchema,
  shouldReissue: v.optional(v.boolean(), false),
});

/**
 * Deletes an invite. Its entry in inviteCodes stays, by which redeemInvite tells a revoked code from an unknown one.
 * With shouldReissue, returns a new invite with the same label and role.
 */
export const revokeInvite = defineCallable(
  { argumentSchema, callerRoles: ['owner'] },
  ({ spaceId, code, shouldReissue }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const inviteRef = context.firestore.doc(`spaces/${spaceId}/invites/${code}`);
      const { role, label, usedBy } = await getRequiredDocument(transaction, inviteRef);
      if (usedBy && !shouldReissue)
        throw createRejection('failed-precondition', 'invite-used', `Invite has usedBy=${usedBy}`);
      const [newInvite] = shouldReissue
        ? await addInvites(context, transaction, { spaceId, role, labels: [label] })
        : [null];
      transaction.delete(inviteRef);
      return newInvite;
    }),
);
