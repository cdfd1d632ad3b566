import { LIMITS } from '@porchlight/common/limits';
import { addSyncFields } from '../firestore/documents.js';
import { validateSpaceAcceptsMembers } from '../privacy/validateSpaceAcceptsMembers.js';
import { generateAccessCode } from './generateAccessCode.js';

async function generateUnusedCodes(firestore, transaction, codeCount) {
  const codes = new Set();
  while (codes.size < codeCount) {
    const references = Array.from({ length: codeCount - codes.size }, () =>
      firestore.doc(`inviteCodes/${generateAccessCode()}`),
    );
    for (const { id, exists } of await transaction.getAll(...references)) if (!exists) codes.add(id);
  }
  return [...codes];
}

/**
 * Creates one invite for each of `labels`, where null is an invite without a label.
 * `inviteCodes/{code}` is the server-private index that makes a code unique across spaces.
 */
export async function addInvites({ firestore, clock }, transaction, { spaceId, role, labels, batchId = null }) {
  validateSpaceAcceptsMembers(await transaction.get(firestore.doc(`spaces/${spaceId}`)));
  const expiresAt = clock.now() + LIMITS.inviteLifetimeMs;
  const codes = await generateUnusedCodes(firestore, transaction, labels.length);
  return codes.map((code, index) => {
    const invite = { code, spaceId, role, label: labels[index], batchId, expiresAt, usedBy: null };
    transaction.create(firestore.doc(`inviteCodes/${code}`), { spaceId, expiresAt });
    transaction.create(firestore.doc(`spaces/${spaceId}/invites/${code}`), addSyncFields(invite));
    return invite;
  });
}
