import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';

export const membershipKeySchema = v.strictObject({ spaceId: idSchema, userId: idSchema });

export function getMembershipRef(firestore, { spaceId, userId }) {
  return firestore.doc(`spaces/${spaceId}/memberships/${userId}`);
}
