import { attachmentIdSchema, fileNameSchema, normalizeMime, sanitizeFileName } from '@porchlight/common/chat';
import { idSchema } from '@porchlight/common/schemas';
import { ALL_ROLES } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { defineEndpoint } from '../functions/defineEndpoint.js';
import { storeAttachment } from './storeAttachment.js';
import { TRANSFER_OPTIONS } from './transferOptions.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  attachmentId: attachmentIdSchema,
  name: v.pipe(fileNameSchema, v.transform(sanitizeFileName)),
  mime: v.pipe(v.optional(v.string(), ''), v.transform(normalizeMime)),
});

/** Request logs record URLs, so the name travels in a form-encoded header. */
function readArguments({ query, headers }) {
  return { ...Object.fromEntries(new URLSearchParams(headers['x-file-metadata'])), ...query };
}

export const uploadAttachment = defineEndpoint(
  { method: 'POST', argumentSchema, readArguments, callerRoles: ALL_ROLES, ...TRANSFER_OPTIONS },
  async (args, context) => {
    const { caller, request, response } = context;
    const bytes = request.rawBody ?? Buffer.alloc(0);
    response.json(await storeAttachment(context, { ...args, uploaderId: caller.userId, bytes }));
  },
);
