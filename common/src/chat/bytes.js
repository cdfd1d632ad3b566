// Text in these functions is Latin-1, so each character is one byte.

export function readText(bytes, offset, length = 4) {
  return Array.from(bytes.subarray(offset, offset + length), (byte) => String.fromCharCode(byte)).join('');
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the offset of each occurrence of `text`. */
export function findTextOffsets(bytes, text) {
  const [firstByte, secondByte] = [text.charCodeAt(0), text.charCodeAt(1)];
  const offsets = [];
  for (let offset = bytes.indexOf(firstByte); offset >= 0; offset = bytes.indexOf(firstByte, offset + 1)) {
    if (bytes[offset + 1] === secondByte && readText(bytes, offset, text.length) === text) offsets.push(offset);
  }
  return offsets;
}
