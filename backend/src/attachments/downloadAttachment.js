import { attachmentIdSchema, BINARY_MIME } from '@porchlight/common/chat';
import { idSchema } from '@porchlight/common/schemas';
import { ALL_ROLES } from '@porchlight/common/spaces';
import formatContentDisposition from 'content-disposition';
import * as v from 'valibot';
import { createRejection } from '../functions/createRejection.js';
import { defineEndpoint } from '../functions/defineEndpoint.js';
import { getAttachmentRef } from './attachmentRecords.js';
import { readBytes } from './byteStore.js';
import { TRANSFER_OPTIONS } from './transferOptions.js';

const argumentSchema = v.strictObject({ spaceId: idSchema, attachmentId: attachmentIdSchema });

/**
 * Every file is served as an opaque download, so no browser renders uploaded HTML or SVG. The body is one buffer,
 * because Cloud Functions limits a streamed response to 10 MB and any other to 32 MB.
 */
export const downloadAttachment = defineEndpoint(
  { method: 'GET', argumentSchema, callerRoles: ALL_ROLES, ...TRANSFER_OPTIONS },
  async (args, { firestore, response }) => {
    const recordRef = getAttachmentRef(firestore, args);
    const record = (await recordRef.get()).data();
    const bytes = record?.status === 'stored' && (await readBytes(recordRef, record.sizeBytes));
    if (!bytes) throw createRejection('not-found', 'attachment-not-found', `No stored file at path=${recordRef.path}`);
    response.set({
      'Content-Disposition': formatContentDisposition(record.name, { fallback: false }),
      'Content-Length': bytes.length,
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'Content-Type': BINARY_MIME,
    });
    response.end(bytes);
  },
);
