import { LIMITS, MINUTE_MS } from '@porchlight/common/limits';
import { accessCodeSchema } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { hashCode } from '../accounts/hashCode.js';
import { issueCustomToken, revokeSessions } from '../accounts/sessions.js';
import { addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { generateAccessCode } from '../invites/generateAccessCode.js';
import { limitFailedCodeAttempts } from '../rateLimits/limitFailedCodeAttempts.js';
import {
  createChildAccount,
  deletePairingCodes,
  removeLinkedCredentials,
  validateChildProfile,
} from './childProfiles.js';
import { getMembershipRef, membershipKeySchema } from './membershipKeys.js';

const OWNER_OPTIONS = { argumentSchema: membershipKeySchema, callerRoles: ['owner'] };

/** The salt is constant, because the device presents nothing but the code. */
async function getPairingCodeRef(firestore, code) {
  return firestore.doc(`pairingCodes/${await hashCode(code, 'pairingCodes')}`);
}

/** Returns `{ code, expiresAt }`. The code replaces any earlier one of the profile. */
export const createPairingCode = defineCallable(OWNER_OPTIONS, async (key, { firestore, auth, clock }) => {
  validateChildProfile((await getMembershipRef(firestore, key).get()).data(), key.userId);
  const code = generateAccessCode();
  const [codeRef] = await Promise.all([
    getPairingCodeRef(firestore, code),
    deletePairingCodes(firestore, key.userId),
    createChildAccount(auth, key.userId),
  ]);
  const expiresAt = clock.now() + LIMITS.pairingCodeLifetimeMs;
  await codeRef.create({ ...key, expiresAt });
  return { code, expiresAt };
});

async function consumePairingCode({ firestore, clock }, code) {
  const codeRef = await getPairingCodeRef(firestore, code);
  return firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(codeRef)).data();
    const membershipRef = record?.expiresAt > clock.now() && getMembershipRef(firestore, record);
    if (!membershipRef || !(await transaction.get(membershipRef)).exists) {
      throw createRejection('not-found', 'pairing-code-invalid', 'No unexpired pairing code matches code', {
        limit: LIMITS.pairingCodeLifetimeMs / MINUTE_MS,
      });
    }
    transaction.delete(codeRef);
    transaction.update(membershipRef, addUpdatedAt({ pairedAt: clock.now() }));
    return record.userId;
  });
}

export const redeemPairingCode = defineCallable(
  { argumentSchema: v.strictObject({ code: accessCodeSchema }), access: 'public' },
  async ({ code }, context) => {
    const userId = await limitFailedCodeAttempts(context, () => consumePairingCode(context, code));
    return { customToken: await issueCustomToken(context, userId) };
  },
);

export const signOutChildDevices = defineCallable(OWNER_OPTIONS, async (key, context) => {
  const membershipRef = getMembershipRef(context.firestore, key);
  validateChildProfile((await membershipRef.get()).data(), key.userId);
  await deletePairingCodes(context.firestore, key.userId);
  await removeLinkedCredentials(context.auth, key.userId);
  await revokeSessions(context, key.userId);
  await membershipRef.update(addUpdatedAt({ pairedAt: null }));
});
