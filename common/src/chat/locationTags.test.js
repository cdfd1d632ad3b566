import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { eraseLocationTags, hasMediaSignature } from './locationTags.js';

// Files are Latin-1 strings here. Each builder takes the bytes that are expected to change.

const POSITION = '+51.5007-000.1246+0012.0';
const ERASED_POSITION = '\0'.repeat(POSITION.length);
const GPS_DIRECTORY_OFFSET = 26;

function encodeInteger(value, length = 4, byteOrder = 'MM') {
  const buffer = Buffer.alloc(length);
  buffer.writeUIntBE(value, 0, length);
  return (byteOrder === 'II' ? buffer.reverse() : buffer).toString('latin1');
}

function buildTiff(header, { hasPosition }) {
  const encodeField = (value, length) => encodeInteger(value, length, header.slice(0, 2));
  const buildDirectory = (tag, type, count, valueOffset) =>
    [
      encodeField(1, 2),
      encodeField(tag, 2),
      encodeField(type, 2),
      encodeField(count),
      encodeField(valueOffset),
      encodeField(0),
    ].join('');
  const gpsData = buildDirectory(2, 5, 3, 44) + POSITION;
  return `${header}${encodeField(8)}${buildDirectory(0x8825, 4, 1, GPS_DIRECTORY_OFFSET)}${hasPosition ? gpsData : '\0'.repeat(gpsData.length)}pixels`;
}

const buildBox = (type, ...parts) => encodeInteger(8 + parts.join('').length) + type + parts.join('');

function buildVideo(...boxes) {
  const frames = buildBox('©xyz', 'frame data');
  const extendedMediaBox = `${encodeInteger(1)}mdat${encodeInteger(0)}${encodeInteger(16 + frames.length)}${frames}`;
  return buildBox('ftyp', 'qt  ') + extendedMediaBox + buildBox('moov', ...boxes);
}

function buildKeyedMetadata(version, position) {
  const keys = ['make', 'location.ISO6709'].map((name) => buildBox('mdta', `com.apple.quicktime.${name}`));
  const items = ['Apple', position].map((value, index) =>
    buildBox(encodeInteger(index + 1), buildBox('data', encodeInteger(1), encodeInteger(0), value)),
  );
  const keyList = buildBox('keys', encodeInteger(0), encodeInteger(keys.length), ...keys);
  return buildBox('meta', version, buildBox('hdlr', 'mdta'), keyList, buildBox('ilst', ...items));
}

function eraseTags(file) {
  const bytes = Buffer.from(file, 'latin1');
  eraseLocationTags(bytes);
  return bytes.toString('latin1');
}

test('erases only the GPS directory of a TIFF or raw file and of its embedded preview', () => {
  for (const header of ['II*\0', 'MM\0*', 'IIU\0', 'IIRO']) {
    const buildFile = (options) => `${buildTiff(header, options)}\xff\xd8Exif\0\0${buildTiff('MM\0*', options)}`;
    assert.equal(eraseTags(buildFile({ hasPosition: true })), buildFile({ hasPosition: false }));
  }
});

test('keeps every byte when the GPS pointer refers to image data', () => {
  const header = buildTiff('II*\0', { hasPosition: true }).slice(0, GPS_DIRECTORY_OFFSET);
  const property = fc.property(fc.uint8Array({ minLength: 200, maxLength: 400 }), (pixels) => {
    const file = header + Buffer.from(pixels).toString('latin1');
    assert.equal(eraseTags(file), file);
  });
  fc.assert(property, { seed: 6, numRuns: 100, endOnFailure: true });
});

test('keeps the image data when a GPS entry has an invalid length or offset', () => {
  const buildEntry = (tag, type, count, valueOffset) =>
    encodeInteger(tag, 2) + encodeInteger(type, 2) + encodeInteger(count) + encodeInteger(valueOffset);
  const header = buildTiff('MM\0*', { hasPosition: true }).slice(0, GPS_DIRECTORY_OFFSET);
  const pixels = 'pixels'.repeat(200);
  for (const invalidEntry of [buildEntry(27, 7, 1000, 80), buildEntry(27, 7, 16, 0)]) {
    const gpsData = encodeInteger(2, 2) + buildEntry(2, 5, 3, 56) + invalidEntry + encodeInteger(0) + POSITION;
    assert.equal(eraseTags(header + gpsData + pixels), header + '\0'.repeat(gpsData.length) + pixels);
  }
});

test('replaces only the GPS properties of XMP with spaces', () => {
  const properties = [' exif:GPSLatitude="51,30N"', '<exif:GPSLongitude>0,7W</exif:GPSLongitude>'];
  const buildXmp = ([attribute, element]) => `<rdf:RDF><rdf:Description x:Rating="5"${attribute}>${element}</rdf:RDF>`;
  assert.equal(eraseTags(buildXmp(properties)), buildXmp(properties.map(({ length }) => ' '.repeat(length))));
});

test("replaces a video's location boxes with free space, and keeps its frames", () => {
  for (const type of ['©xyz', 'loci']) {
    const buildFile = (box) => buildVideo(buildBox('udta', box), buildBox('trak', buildBox('udta', box)));
    assert.equal(eraseTags(buildFile(buildBox(type, POSITION))), buildFile(buildBox('free', ERASED_POSITION)));
  }
});

test('erases only the location item of QuickTime and MP4 keyed metadata', () => {
  for (const version of ['', encodeInteger(0)]) {
    const buildFile = (position) => buildVideo(buildKeyedMetadata(version, position));
    assert.equal(eraseTags(buildFile(POSITION)), buildFile(ERASED_POSITION));
  }
});

test('does not throw for a file with any truncation and any changed byte', () => {
  const files = [buildTiff('II*\0', { hasPosition: true }), buildVideo(buildKeyedMetadata('', POSITION))];
  const property = fc.property(fc.constantFrom(...files), fc.nat(), fc.nat(255), fc.nat(), (file, index, byte, end) => {
    const bytes = new Uint8Array(Buffer.from(file, 'latin1'));
    bytes[index % bytes.length] = byte;
    assert.doesNotThrow(() => eraseLocationTags(bytes.subarray(0, end % (bytes.length + 1))));
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

test('recognizes media by content, and no document', () => {
  const files = [
    buildTiff('MM\0*', {}),
    buildVideo(),
    '\xff\xd8\xff\xe1',
    '%PDF-1.7',
    'The wide road',
    'II. Rules',
    '',
  ];
  const results = files.map((file) => hasMediaSignature(Buffer.from(file, 'latin1')));
  assert.deepEqual(results, [true, true, true, false, false, false, false]);
});
