import * as v from 'valibot';
import { LIMITS } from '../../limits/index.js';
import { epochMsSchema, idSchema } from '../../schemas/index.js';
import { defineCollection } from '../defineCollection.js';

/** `readAt` is written with updateDoc, not through the mutation queue. */
export const notificationDefinition = defineCollection({
  collection: 'notifications',
  schema: v.strictObject({ readAt: v.nullish(epochMsSchema, null) }),
  serverSchema: v.object({
    /** Selects the dictionary entries `notification.{type}.title` and `notification.{type}.body`. */
    type: v.string(),
    moduleId: v.nullable(v.string()),
    spaceId: idSchema,
    /** The deep link that a tap opens. */
    linkPath: v.string(),
    /** Placeholder values for the dictionary entries. */
    params: v.record(v.string(), v.unknown()),
    actorId: v.nullable(idSchema),
  }),
  isSpaceScoped: false,
  operations: [],
  getCollectionPath: ({ userId }) => `users/${userId}/notifications`,
  // Every start of the app reads this result again, so it leaves out the notifications that have been read.
  getReadPlan: () => ({
    mode: 'whole',
    filters: [['readAt', '==', null]],
    orderBy: [['createdAt', 'desc']],
    limit: LIMITS.inboxSize,
  }),
});
