import { createDataView, readText } from './bytes.js';

// PNG and WebP files are a header and a sequence of chunks, each of which starts with its type and its length.

const CHUNK_HEADER_LENGTH = 8;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_CHECKSUM_LENGTH = 4;
/** Text chunks hold XMP, and EXIF as a raw profile. */
const PNG_METADATA_TYPES = ['eXIf', 'iTXt', 'tEXt', 'zTXt'];
const WEBP_HEADER_LENGTH = 12;
/** An allow-list, because encoders differ in the type that they give an XMP chunk. */
const WEBP_IMAGE_TYPES = ['VP8 ', 'VP8L', 'VP8X', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
/** The bits of a VP8X chunk's first byte that indicate EXIF and XMP. */
const WEBP_METADATA_FLAGS = 0b1100;

/** `readChunk(offset)` returns `{ length, isMetadata, isLast }`. Bytes after the last chunk are omitted. */
function omitMetadataChunks(bytes, headerLength, readChunk) {
  const output = new Uint8Array(bytes.length);
  output.set(bytes.subarray(0, headerLength));
  let outputLength = headerLength;
  for (let offset = headerLength; offset + CHUNK_HEADER_LENGTH <= bytes.length;) {
    const { length, isMetadata, isLast } = readChunk(offset);
    if (!isMetadata) {
      const chunk = bytes.subarray(offset, offset + length);
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    }
    if (isLast) break;
    offset += length;
  }
  return output.slice(0, outputLength);
}

function removePngMetadata(bytes) {
  const view = createDataView(bytes);
  return omitMetadataChunks(bytes, PNG_SIGNATURE.length, (offset) => {
    const type = readText(bytes, offset + 4);
    const length = CHUNK_HEADER_LENGTH + view.getUint32(offset) + PNG_CHECKSUM_LENGTH;
    return { length, isMetadata: PNG_METADATA_TYPES.includes(type), isLast: type === 'IEND' };
  });
}

function removeWebpMetadata(bytes) {
  const view = createDataView(bytes);
  const fileLength = CHUNK_HEADER_LENGTH + view.getUint32(4, true);
  const output = omitMetadataChunks(bytes, WEBP_HEADER_LENGTH, (offset) => {
    const dataLength = view.getUint32(offset + 4, true);
    const length = CHUNK_HEADER_LENGTH + dataLength + (dataLength % 2);
    const isMetadata = !WEBP_IMAGE_TYPES.includes(readText(bytes, offset));
    return { length, isMetadata, isLast: offset + length >= fileLength };
  });
  createDataView(output).setUint32(4, output.length - CHUNK_HEADER_LENGTH, true);
  if (readText(output, WEBP_HEADER_LENGTH) === 'VP8X')
    output[WEBP_HEADER_LENGTH + CHUNK_HEADER_LENGTH] &= ~WEBP_METADATA_FLAGS;
  return output;
}

/** Returns a PNG or WebP file without its EXIF, XMP and text, and with the same image data; null for other formats. */
export function removeImageMetadata(bytes) {
  if (readText(bytes, 0, PNG_SIGNATURE.length) === PNG_SIGNATURE) return removePngMetadata(bytes);
  return readText(bytes, 0) === 'RIFF' && readText(bytes, 8) === 'WEBP' ? removeWebpMetadata(bytes) : null;
}
