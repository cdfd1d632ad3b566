import { accessCodeSchema, getInviteStatus } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { addUpdatedAt, getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { validateSpaceAcceptsMembers } from '../privacy/validateSpaceAcceptsMembers.js';
import { limitFailedCodeAttempts } from '../rateLimits/limitFailedCodeAttempts.js';
import { addMembership } from '../spaces/addMembership.js';
import { getMemberships } from '../spaces/getMemberships.js';

function validateInvite(invite, { userId, existingMemberships, now }) {
  if (!invite) throw createRejection('not-found', 'invite-revoked', 'The invite of code is deleted');
  const status = getInviteStatus(invite, now);
  if (status === 'used') throw createRejection('failed-precondition', 'invite-used', 'invite.usedBy is already set');
  if (status === 'expired') {
    throw createRejection('failed-precondition', 'invite-expired', `expiresAt=${invite.expiresAt} precedes now=${now}`);
  }
  if (existingMemberships.some((membership) => membership.userId === userId)) {
    throw createRejection(
      'already-exists',
      'already-a-member',
      `userId=${userId} is a member of spaceId=${invite.spaceId}`,
    );
  }
}

async function redeemCode(code, context) {
  const { firestore, clock, caller } = context;
  const spaceId = (await firestore.doc(`inviteCodes/${code}`).get()).get('spaceId');
  if (!spaceId) throw createRejection('not-found', 'invite-unknown', 'No invite matches code');

  return firestore.runTransaction(async (transaction) => {
    const inviteRef = firestore.doc(`spaces/${spaceId}/invites/${code}`);
    const [[inviteSnapshot, spaceSnapshot], user, existingMemberships] = await Promise.all([
      transaction.getAll(inviteRef, firestore.doc(`spaces/${spaceId}`)),
      getRequiredDocument(transaction, firestore.doc(`users/${caller.userId}`)),
      getMemberships(firestore, spaceId, transaction),
    ]);
    const invite = inviteSnapshot.data();
    validateInvite(invite, { userId: caller.userId, existingMemberships, now: clock.now() });
    validateSpaceAcceptsMembers(spaceSnapshot);

    addMembership(context, transaction, { spaceId, user, role: invite.role, existingMemberships });
    transaction.update(inviteRef, addUpdatedAt({ usedBy: caller.userId }));
    return { spaceId, role: invite.role };
  });
}

export const redeemInvite = defineCallable(
  { argumentSchema: v.strictObject({ code: accessCodeSchema }) },
  ({ code }, context) => limitFailedCodeAttempts(context, () => redeemCode(code, context)),
);
