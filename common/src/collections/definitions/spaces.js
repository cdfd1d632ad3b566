import * as v from 'valibot';
import { LIMITS } from '../../limits/index.js';
import { moduleIdsSchema } from '../../modules/index.js';
import { createTextSchema, epochMsSchema, idSchema, isoDateSchema, timeZoneSchema } from '../../schemas/index.js';
import { ALL_ROLES, INVITABLE_ROLES, MEMBER_COLOR_NAMES, SPACE_TYPES } from '../../spaces/index.js';
import { defineCollection } from '../defineCollection.js';

/** Both dates are inclusive; endDate is null while the module is off. */
const disabledRangeSchema = v.object({
  moduleId: v.string(),
  startDate: isoDateSchema,
  endDate: v.nullable(isoDateSchema),
});

export const spaceDefinition = defineCollection({
  collection: 'spaces',
  schema: v.strictObject({
    name: createTextSchema(LIMITS.spaceNameLength),
    type: v.picklist(SPACE_TYPES),
    timeZone: timeZoneSchema,
    enabledModules: moduleIdsSchema,
  }),
  serverSchema: v.object({
    storageQuotaBytes: v.optional(v.number(), LIMITS.storageQuotaBytes),
    storageUsedBytes: v.optional(v.number(), 0),
    nextRolloverAt: epochMsSchema,
    moduleDisabledRanges: v.optional(v.array(disabledRangeSchema), []),
    /** When the space will be purged; null unless its deletion is pending. */
    purgeAt: v.nullish(epochMsSchema, null),
    /** The removed child profiles whose messages and files remain. */
    removedChildIds: v.optional(v.array(idSchema), []),
  }),
  ownerField: 'ownerId',
  writerRoles: ['owner'],
  operations: ['update'],
  textFields: ['name'],
  getCollectionPath: () => 'spaces',
  getReadPlan: ({ spaceId }) => ({ mode: 'whole', documentId: spaceId }),
});

export const membershipDefinition = defineCollection({
  collection: 'memberships',
  serverSchema: v.object({
    userId: idSchema,
    role: v.picklist(ALL_ROLES),
    displayName: v.string(),
    avatarUrl: v.nullish(v.string(), null),
    color: v.picklist(MEMBER_COLOR_NAMES),
    points: v.optional(v.number(), 0),
    canViewMap: v.optional(v.boolean(), false),
    isChildProfile: v.optional(v.boolean(), false),
    /** When a device was last paired to a child profile; null if none has been since the last sign-out. */
    pairedAt: v.nullish(epochMsSchema, null),
    joinedAt: epochMsSchema,
    /** An ID token is accepted only if `auth_time * 1000 >= tokensValidAfter`. */
    tokensValidAfter: v.optional(epochMsSchema, 0),
  }),
  operations: [],
  getReadPlan: () => ({ mode: 'whole' }),
});

export const inviteDefinition = defineCollection({
  collection: 'invites',
  serverSchema: v.object({
    code: v.string(),
    role: v.picklist(INVITABLE_ROLES),
    /** The owner's name for the invitee, who never sees it. */
    label: v.nullish(v.string(), null),
    expiresAt: epochMsSchema,
    usedBy: v.nullable(idSchema),
  }),
  readerRoles: ['owner'],
  operations: [],
  getReadPlan: () => ({ mode: 'whole' }),
});
