import * as v from 'valibot';
import { defineCollection } from '../collections/defineCollection.js';
import { epochMsSchema, idSchema } from '../schemas/index.js';

/** The server's copy of a member's switch. It is not in COLLECTION_DEFINITIONS, so no export holds its revocationKey. */
export const ownSwitchDefinition = defineCollection({
  collection: 'locationSwitches',
  schema: v.strictObject({ switchedAt: epochMsSchema, revocationKey: v.nullable(idSchema) }),
  operations: [],
  isEphemeral: true,
  getReadPlan: ({ userId }) => ({ mode: 'whole', documentId: userId }),
});

/** Whether another device or the server has ended the sharing that deviceSwitch began. storedSwitch may be undefined. */
export function isSwitchSuperseded(deviceSwitch, storedSwitch) {
  return storedSwitch?.switchedAt === deviceSwitch.switchedAt
    ? storedSwitch.revocationKey !== deviceSwitch.revocationKey
    : storedSwitch?.switchedAt > deviceSwitch.switchedAt;
}
