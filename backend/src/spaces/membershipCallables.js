import { ALL_ROLES } from '@porchlight/common/spaces';
import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { membershipKeySchema } from './membershipKeys.js';
import { removeMembership } from './removeMembership.js';
import { transferOwnership } from './transferOwnership.js';

/** The owner removes any other member. Anyone else, except a child profile, leaves by passing their own userId. */
export const removeMember = defineCallable(
  { argumentSchema: membershipKeySchema, callerRoles: ALL_ROLES },
  (key, context) => {
    const { userId, role, isChildProfile } = context.caller.membership;
    if (role !== 'owner' && (key.userId !== userId || isChildProfile)) {
      const message = `A caller with role=${role}, isChildProfile=${isChildProfile} cannot remove userId=${key.userId}`;
      throw createRejection('permission-denied', 'role-not-permitted', message);
    }
    return removeMembership(context, key, (transaction, membership) => {
      if (!membership.isChildProfile) return;
      const spaceRef = context.firestore.doc(`spaces/${key.spaceId}`);
      transaction.update(spaceRef, addUpdatedAt({ removedChildIds: FieldValue.arrayUnion(key.userId) }));
    });
  },
);

export const transferSpaceOwnership = defineCallable(
  { argumentSchema: membershipKeySchema, callerRoles: ['owner'] },
  ({ spaceId, userId }, context) =>
    transferOwnership(context, { spaceId, previousOwnerId: context.caller.userId, newOwnerId: userId }),
);
