import { attachmentIdSchema } from '@porchlight/common/chat';
import { LIMITS } from '@porchlight/common/limits';
import { idSchema } from '@porchlight/common/schemas';
import { ALL_ROLES } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';
import { eraseOwnAttachments } from './eraseAttachments.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  attachmentIds: v.pipe(v.array(attachmentIdSchema), v.maxLength(2 * LIMITS.attachmentsPerMessage)),
});

/** Releases the quota of the caller's own uploads that no message refers to. */
export const discardAttachments = defineCallable({ argumentSchema, callerRoles: ALL_ROLES }, (args, context) =>
  eraseOwnAttachments(context, { ...args, uploaderId: context.caller.userId }),
);
