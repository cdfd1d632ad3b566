import { LIMITS } from '@porchlight/common/limits';
import { defineCase, defineLimit, defineTextLimit, MEMBERS } from '../defineCase.js';

const ATTACHMENT = {
  url: 'downloadAttachment?spaceId=space1&attachmentId=0b1e5c1e-7d0a-4b8e-9c55-3f2a6d9e8b11',
  mime: 'image/jpeg',
  sizeBytes: 1000,
  name: '運動会.jpg',
  aspectRatio: 1.5,
};
const INVALID_ATTACHMENT_FIELDS = [
  { url: `https://example.org/${ATTACHMENT.url}` },
  { mime: 'jpeg' },
  { sizeBytes: -1 },
  { name: '' },
  { aspectRatio: 0 },
  { extra: true },
];

const createAttachments = (length) => Array.from({ length }, () => ATTACHMENT);

export default defineCase({
  collection: 'messages',
  ownerField: 'senderId',
  getFields: () => ({ threadId: 'general', sentAt: 1, text: 'Hello', attachments: [], replyToId: null }),
  getChangedFields: () => ({ text: 'Edited' }),
  tombstoneFieldNames: ['threadId', 'sentAt'],
  readers: MEMBERS,
  writers: MEMBERS,
  updaters: [],
  restorers: [],
  limits: [
    defineTextLimit('text', LIMITS.longTextLength),
    defineLimit('attachments', LIMITS.attachmentsPerMessage, createAttachments),
    defineLimit('attachments', LIMITS.attachmentSizeBytes, (sizeBytes) => [{ ...ATTACHMENT, sizeBytes }]),
    defineLimit('attachments', LIMITS.fileNameBytes, (length) => [{ ...ATTACHMENT, name: 'x'.repeat(length) }]),
  ],
  validFields: [
    { text: '', attachments: [{ ...ATTACHMENT, aspectRatio: null }] },
    { text: 'ñ'.repeat(LIMITS.longTextLength), replyToId: 'earlier', attachments: createAttachments(10) },
  ],
  invalidFields: [
    { text: '' },
    { text: ' \n' },
    { threadId: 'a/b' },
    { sentAt: -1 },
    ...INVALID_ATTACHMENT_FIELDS.map((fields) => ({
      attachments: [...createAttachments(9), { ...ATTACHMENT, ...fields }],
    })),
  ],
});
