import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareDocument } from './prepareFiles.js';

const TAGGED_XMP = '<rdf:RDF><exif:GPSLatitude>51,30N</exif:GPSLatitude></rdf:RDF>';

/** A URI is the file's Latin-1 content here, and no image can be decoded. */
const services = {
  files: { getFileSize: async (uri) => uri.length, readBytes: async (uri) => Buffer.from(uri, 'latin1') },
  attachmentFiles: { replaceBytes: async (_uri, bytes) => Buffer.from(bytes).toString('latin1') },
  pickers: { encodeJpeg: () => Promise.reject(new Error('Unsupported format')) },
};

const prepareFile = (signature, mime) => prepareDocument(services, { uri: signature + TAGGED_XMP, name: 'a', mime });

test('erases the position of media that is recognized by its signature or by its MIME type', async () => {
  for (const [signature, mime] of [['II*\0'], ['\xff\xd8\xff'], ['\0\0\0\x08ftyp'], ['8BPS', 'image/x-photoshop']]) {
    const { uri } = await prepareFile(signature, mime);
    assert.equal(uri.replaceAll(' ', ''), `${signature}<rdf:RDF></rdf:RDF>`);
  }
});

test('leaves a document unchanged', async () => {
  assert.equal((await prepareFile('%PDF', 'application/pdf')).uri, `%PDF${TAGGED_XMP}`);
});

test('rejects a BigTIFF or JPEG XL image that cannot be re-encoded', async () => {
  for (const signature of ['II+\0', '\0\0\0\x0cJXL '])
    await assert.rejects(prepareFile(signature), { errorCode: 'photo-unreadable' });
});
