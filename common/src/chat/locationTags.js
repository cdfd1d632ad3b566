import { createDataView, findTextOffsets, readText } from './bytes.js';

// Raw photos and videos refer to their data by absolute offset, so their tags are overwritten and nothing moves.

/** TIFF and the raw formats that extend it, JPEG, Fujifilm's raw format, and the box formats: MP4, MOV and CR3. */
const MEDIA_SIGNATURE_PATTERN = /^(?:II[*U]\0|IIR[OS]|MM\0\*|MMOR|\xff\xd8\xff|FUJIFILMCCD|\0.{3}(?:ftyp|moov|wide))/s;
/** BigTIFF, and the JPEG XL container, which can compress its EXIF. */
const OPAQUE_SIGNATURE_PATTERN = /^(?:II\+\0|MM\0\+|\0{3}\fJXL )/;

const TIFF_HEADERS = ['II*\0', 'MM\0*'];
const GPS_DIRECTORY_TAG = 0x8825;
/** GPSLatitude, GPSLongitude, GPSDestLatitude and GPSDestLongitude. */
const COORDINATE_TAGS = [2, 4, 20, 22];
/** One to three rationals: degrees, minutes and seconds. */
const COORDINATE_LENGTHS = [8, 16, 24];
/** EXIF defines 32 GPS tags, each with a short value. */
const MAX_GPS_ENTRY_COUNT = 64;
const MAX_GPS_VALUE_LENGTH = 512;
const TIFF_HEADER_LENGTH = 8;
const TIFF_ENTRY_LENGTH = 12;
/** The length in bytes of one value, indexed by TIFF field type. */
const TIFF_VALUE_LENGTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const XMP_LOCATION_NAME = '[\\w-]{1,32}:(?:GPS|Latitude|Longitude)\\w{0,32}';
const XMP_LOCATION_PATTERN = new RegExp(
  `\\s${XMP_LOCATION_NAME}=(?:"[^"]*"|'[^']*')|<(${XMP_LOCATION_NAME})>[^<]*</\\1>`,
  'gi',
);
const SPACE_BYTE = 0x20;

const BOX_HEADER_LENGTH = 8;
/** The number of bytes between each container's header and its first child. */
const CHILD_OFFSETS_BY_BOX_TYPE = { moov: 0, trak: 0, udta: 0, ilst: 0, uuid: 16 };
/** QuickTime and Android; 3GPP; Canon's CR3. */
const LOCATION_BOX_TYPES = ['©xyz', 'loci', 'CMT4'];
const FREE_BOX_TYPE_BYTES = Array.from('free', (character) => character.charCodeAt(0));
/** The header, type and locale of the `data` box in a metadata item. */
const ITEM_VALUE_OFFSET = 16;

export function hasMediaSignature(bytes) {
  return MEDIA_SIGNATURE_PATTERN.test(readText(bytes, 0, 12));
}

/** Whether `bytes` is an image whose position eraseLocationTags cannot find. */
export function hasOpaqueMetadata(bytes) {
  return OPAQUE_SIGNATURE_PATTERN.test(readText(bytes, 0, 8));
}

/** An editor can copy the GPS pointer without its directory, so that the pointer refers to image data. */
function isGpsDirectory(entries) {
  const isCoordinate = ({ tag, length }) => COORDINATE_TAGS.includes(tag) && COORDINATE_LENGTHS.includes(length);
  return entries.length <= MAX_GPS_ENTRY_COUNT && entries.some(isCoordinate);
}

/** `tiff` starts at a TIFF header, to which its offsets are relative. */
function eraseGpsDirectory(tiff) {
  const view = createDataView(tiff);
  const isLittleEndian = readText(tiff, 0, 2) === 'II';
  const readUint16 = (offset) => (offset + 2 <= tiff.length ? view.getUint16(offset, isLittleEndian) : 0);
  const readUint32 = (offset) => (offset + 4 <= tiff.length ? view.getUint32(offset, isLittleEndian) : 0);
  function readEntries(directoryOffset) {
    return Array.from({ length: directoryOffset > 0 ? readUint16(directoryOffset) : 0 }, (_value, index) => {
      const offset = directoryOffset + 2 + index * TIFF_ENTRY_LENGTH;
      const length = TIFF_VALUE_LENGTHS[readUint16(offset + 2)] * readUint32(offset + 4);
      return { tag: readUint16(offset), length, valueOffset: readUint32(offset + 8) };
    });
  }

  const pointer = readEntries(readUint32(4)).find(({ tag, length }) => tag === GPS_DIRECTORY_TAG && length === 4);
  const entries = readEntries(pointer?.valueOffset);
  if (!isGpsDirectory(entries)) return;
  for (const { length, valueOffset } of entries) {
    // A value of up to 4 bytes is stored in its entry.
    if (length > 4 && length <= MAX_GPS_VALUE_LENGTH && valueOffset >= TIFF_HEADER_LENGTH)
      tiff.fill(0, valueOffset, valueOffset + length);
  }
  tiff.fill(0, pointer.valueOffset, pointer.valueOffset + 2 + entries.length * TIFF_ENTRY_LENGTH);
}

/** A raw file repeats its EXIF in each embedded preview, so this searches for every TIFF header. */
function eraseExifLocations(bytes) {
  if (/^(?:II|MM)$/.test(readText(bytes, 0, 2))) eraseGpsDirectory(bytes);
  for (const header of TIFF_HEADERS) {
    // In embedded EXIF the first directory follows the header. Its offset makes a chance match negligible.
    const directoryOffset = header.startsWith('II') ? '\x08\0\0\0' : '\0\0\0\x08';
    for (const offset of findTextOffsets(bytes, header + directoryOffset)) eraseGpsDirectory(bytes.subarray(offset));
    for (const offset of findTextOffsets(bytes, `Exif\0\0${header}`)) eraseGpsDirectory(bytes.subarray(offset + 6));
  }
}

function eraseXmpLocations(bytes) {
  const startOffsets = findTextOffsets(bytes, '<rdf:RDF');
  const endOffsets = startOffsets.length > 0 ? findTextOffsets(bytes, '</rdf:RDF>') : [];
  for (const startOffset of startOffsets) {
    const endOffset = endOffsets.find((offset) => offset > startOffset) ?? startOffset;
    for (const match of readText(bytes, startOffset, endOffset - startOffset).matchAll(XMP_LOCATION_PATTERN))
      bytes.fill(SPACE_BYTE, startOffset + match.index, startOffset + match.index + match[0].length);
  }
}

/** Returns `{ type, header, content }` for each box in `bytes`, up to the first malformed one. */
function readBoxes(bytes) {
  const view = createDataView(bytes);
  const boxes = [];
  for (let offset = 0; offset + BOX_HEADER_LENGTH <= bytes.length;) {
    // A length of 1 means that a 64-bit length follows the type, and 0 that the box extends to the end.
    const isExtended = view.getUint32(offset) === 1 && offset + 2 * BOX_HEADER_LENGTH <= bytes.length;
    const headerLength = isExtended ? 2 * BOX_HEADER_LENGTH : BOX_HEADER_LENGTH;
    const length = view.getUint32(isExtended ? offset + 12 : offset) || bytes.length - offset;
    if (length < headerLength) break;
    const header = bytes.subarray(offset, offset + headerLength);
    boxes.push({ type: readText(header, 4), header, content: bytes.subarray(offset + headerLength, offset + length) });
    offset += length;
  }
  return boxes;
}

/** The type of each item in `ilst` is the 1-based index of its name in `keys`. */
function eraseKeyedLocations(boxes) {
  const [keyList, itemList] = ['keys', 'ilst'].map((name) => boxes.find(({ type }) => type === name));
  if (!keyList || !itemList) return;
  const names = readBoxes(keyList.content.subarray(8)).map(({ content }) => readText(content, 0, 256));
  for (const { header, content } of readBoxes(itemList.content)) {
    if (names[createDataView(header).getUint32(4) - 1]?.includes('location')) content.fill(0, ITEM_VALUE_OFFSET);
  }
}

function eraseBoxLocations(bytes) {
  const containers = [bytes];
  while (containers.length > 0) {
    const boxes = readBoxes(containers.pop());
    eraseKeyedLocations(boxes);
    for (const { type, header, content } of boxes) {
      if (type in CHILD_OFFSETS_BY_BOX_TYPE) containers.push(content.subarray(CHILD_OFFSETS_BY_BOX_TYPE[type]));
      // MP4 puts a version before the children of `meta`, and QuickTime does not.
      if (type === 'meta') containers.push(content.subarray(readText(content, 0) === '\0\0\0\0' ? 4 : 0));
      if (LOCATION_BOX_TYPES.includes(type)) {
        header.set(FREE_BOX_TYPE_BYTES, 4);
        content.fill(0);
      }
    }
  }
}

/** Overwrites the position in the EXIF, XMP and location boxes of an image or video. Modifies `bytes`. */
export function eraseLocationTags(bytes) {
  eraseExifLocations(bytes);
  eraseXmpLocations(bytes);
  eraseBoxLocations(bytes);
}
