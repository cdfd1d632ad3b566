import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
  attachmentSchema,
  getAttachmentId,
  getAttachmentUrl,
  getJpegFileName,
  getUnusedFileName,
  normalizeMime,
  sanitizeFileName,
} from './attachments.js';

const ATTACHMENT_ID = '0b1e5c1e-7d0a-4b8e-9c55-3f2a6d9e8b11';

test('accepts only a relative download URL in an attachment', () => {
  const url = getAttachmentUrl({ spaceId: 'space1', attachmentId: ATTACHMENT_ID });
  const isAccepted = (value) => v.is(attachmentSchema, { url: value, mime: 'text/plain', sizeBytes: 1, name: 'a' });
  assert.ok(isAccepted(url));
  assert.equal(getAttachmentId({ url }), ATTACHMENT_ID);
  for (const value of [`https://example.org/${url}`, `//example.org/${url}`, `../${url}`, `${url}&next=x`, `${url}\n`])
    assert.equal(isAccepted(value), false, value);
});

test('keeps a file name in any script', () => {
  for (const name of ['運動会 2027.pdf', 'Расписание.xlsx', 'جدول.docx', '👨‍👩‍👧 50% #1.txt', '.env'])
    assert.equal(sanitizeFileName(name), name);
});

test('replaces separators, control characters and direction overrides in a file name', () => {
  assert.equal(sanitizeFileName('../../a\\b\r\n.txt'), '.._.._a_b__.txt');
  assert.equal(sanitizeFileName('photo\u202Egpj.exe'), 'photo_gpj.exe');
  assert.deepEqual(['..', ' ', '\uD83D'].map(sanitizeFileName), ['_', '_', '_']);
});

test('shortens a file name to 255 bytes at a character boundary and keeps its extension', () => {
  assert.equal(sanitizeFileName(`${'🎂'.repeat(300)}.pdf`), `${'🎂'.repeat(62)}.pdf`);
});

test('numbers a file name that exists in any letter case', () => {
  assert.equal(getUnusedFileName('plan.pdf', ['other.pdf']), 'plan.pdf');
  assert.equal(getUnusedFileName('plan.pdf', ['Plan.PDF', 'plan (2).pdf']), 'plan (3).pdf');
});

test('gives a re-encoded photo a JPEG extension', () => {
  assert.deepEqual(['IMG_1.HEIC', 'a.JPEG', 'scan'].map(getJpegFileName), ['IMG_1.jpg', 'a.JPEG', 'scan.jpg']);
});

test('normalizes a MIME type, and uses the binary type for a missing or malformed one', () => {
  assert.equal(normalizeMime(' Text/HTML; charset=utf-8'), 'text/html');
  for (const mime of [undefined, '', 'pdf', 'a/b\r\nX: y'])
    assert.equal(normalizeMime(mime), 'application/octet-stream');
});
