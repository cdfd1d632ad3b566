import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeImageMetadata } from './imageMetadata.js';

// Files are Latin-1 strings here, and every length fits in one byte.

const GPS_TEXT = 'GPSLatitude=51.5007';

const encodeLength = (data) => String.fromCharCode(data.length);
const buildPngChunk = (type, data = '') => `\0\0\0${encodeLength(data)}${type}${data}CRC!`;
const buildPng = (...chunks) =>
  ['\x89PNG\r\n\x1a\n', buildPngChunk('IHDR', 'header'), ...chunks, buildPngChunk('IEND')].join('');
const buildRiffChunk = (type, data) => `${type}${encodeLength(data)}\0\0\0${data}${'\0'.repeat(data.length % 2)}`;
const buildWebp = (...chunks) => buildRiffChunk('RIFF', `WEBP${chunks.join('')}`);
const removeMetadata = (file) => Buffer.from(removeImageMetadata(Buffer.from(file, 'latin1'))).toString('latin1');

test('removes the EXIF, text and trailer of a PNG, and keeps its other chunks', () => {
  const imageChunks = ['iCCP', 'acTL', 'tRNS', 'IDAT'].map((type) => buildPngChunk(type, 'data'));
  const metadataChunks = ['eXIf', 'iTXt', 'tEXt', 'zTXt'].map((type) => buildPngChunk(type, GPS_TEXT));
  const expectedFile = buildPng(...imageChunks);
  assert.equal(removeMetadata(buildPng(...metadataChunks, ...imageChunks, ...metadataChunks) + GPS_TEXT), expectedFile);
  assert.equal(removeMetadata(expectedFile), expectedFile);
});

test('removes the EXIF, XMP and trailer of a WebP, and corrects its flags and length', () => {
  const imageChunks = [buildRiffChunk('ALPH', 'odd'), buildRiffChunk('VP8 ', 'even')];
  const metadataChunks = ['EXIF', 'XMP ', 'XMP\0'].map((type) => buildRiffChunk(type, GPS_TEXT));
  const taggedFile = buildWebp(buildRiffChunk('VP8X', '\x1c123456789'), ...imageChunks, ...metadataChunks);
  const expectedFile = buildWebp(buildRiffChunk('VP8X', '\x10123456789'), ...imageChunks);
  assert.equal(removeMetadata(taggedFile + GPS_TEXT), expectedFile);
  const simpleFile = buildWebp(buildRiffChunk('VP8L', '\x2fdata'));
  assert.equal(removeMetadata(simpleFile), simpleFile);
});

test('removes the metadata of a file that is truncated at any length', () => {
  for (const file of [buildPng(buildPngChunk('eXIf', GPS_TEXT)), buildWebp(buildRiffChunk('EXIF', GPS_TEXT))]) {
    for (let length = 12; length < file.length; length++)
      assert.doesNotMatch(removeMetadata(file.slice(0, length)), /GPS/);
  }
});

test('returns null for any other format', () => {
  for (const file of ['', '\xff\xd8\xff\xe1', buildRiffChunk('RIFF', 'WAVE')])
    assert.equal(removeImageMetadata(Buffer.from(file, 'latin1')), null);
});
