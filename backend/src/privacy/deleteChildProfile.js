import { defineCallable } from '../functions/defineCallable.js';
import { validateChildProfile } from '../spaces/childProfiles.js';
import { membershipKeySchema } from '../spaces/membershipKeys.js';
import { removeMembership } from '../spaces/removeMembership.js';
import { createAccountDeletion, getAccountDeletionRef } from './accountDeletions.js';

/** Like removeMember for a child profile, but its purge also erases the profile's messages and files. */
export const deleteChildProfile = defineCallable(
  { argumentSchema: membershipKeySchema, callerRoles: ['owner'] },
  ({ spaceId, userId }, context) =>
    removeMembership(context, { spaceId, userId }, (transaction, membership) => {
      validateChildProfile(membership, userId);
      const deletion = createAccountDeletion({ requestedAt: context.clock.now(), spaceIds: [spaceId] });
      transaction.create(getAccountDeletionRef(context.firestore, userId), deletion);
    }),
);
