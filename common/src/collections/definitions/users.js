import * as v from 'valibot';
import { LIMITS } from '../../limits/index.js';
import { LANGUAGES } from '../../languages/index.js';
import { moduleIdsSchema } from '../../modules/index.js';
import { epochMsSchema, idSchema, titleSchema } from '../../schemas/index.js';
import { defineCollection } from '../defineCollection.js';

export const userDefinition = defineCollection({
  collection: 'users',
  schema: v.strictObject({
    displayName: titleSchema,
    language: v.optional(v.picklist(LANGUAGES), 'en'),
    mutedModuleIds: v.optional(moduleIdsSchema, []),
    emailModuleIds: v.optional(moduleIdsSchema, []),
    /** Each entry is `{spaceId}:{threadId}`. */
    mutedThreadKeys: v.optional(v.pipe(v.array(idSchema), v.maxLength(LIMITS.mutedThreadsPerUser)), []),
  }),
  serverSchema: v.object({
    /** `avatar:{uuid}`, which changes with the photo. The callable getAvatar returns the image. */
    avatarUrl: v.nullish(v.string(), null),
    spaceIds: v.optional(v.array(idSchema), []),
    /** The spaces that the user has left, which export and deletion also cover. */
    formerSpaceIds: v.optional(v.array(idSchema), []),
    /** The only space of a child profile; null for an account with an e-mail address. */
    childProfileSpaceId: v.nullish(idSchema, null),
    tokensValidAfter: v.optional(epochMsSchema, 0),
    deletionRequestedAt: v.nullish(v.number(), null),
    /** The random key with which the user's signed-out devices call getAccountStatus. */
    statusKey: v.nullish(v.string(), null),
    /** The random key with which they stop another device's location sharing. revokeSessions replaces it. */
    accountRevocationKey: v.nullish(v.string(), null),
  }),
  ownerField: 'authId',
  isSpaceScoped: false,
  operations: ['update'],
  textFields: ['displayName'],
  getWriteErrorCode: ({ document, previousDocument }) =>
    previousDocument.childProfileSpaceId && document.displayName !== previousDocument.displayName
      ? 'role-not-permitted'
      : null,
  getCollectionPath: () => 'users',
  getReadPlan: ({ userId }) => ({ mode: 'whole', documentId: userId }),
});
