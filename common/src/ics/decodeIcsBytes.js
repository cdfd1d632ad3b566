const [TAB, LINE_FEED, CARRIAGE_RETURN, SPACE] = [9, 10, 13, 32];

const isContinuationByte = (byte) => byte >> 6 === 0b10;
const isFoldByte = (byte) => byte === SPACE || byte === LINE_FEED || byte === CARRIAGE_RETURN || byte === TAB;

/** Decodes UTF-8, after removing the folds that RFC 5545 section 3.1 allows in the middle of a character. */
export function decodeIcsBytes(bytes) {
  const output = new Uint8Array(bytes.length);
  let length = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (isContinuationByte(bytes[index]) && isFoldByte(output[length - 1]) && output[length - 2] === LINE_FEED) {
      length -= output[length - 3] === CARRIAGE_RETURN ? 3 : 2;
    }
    output[length++] = bytes[index];
  }
  return new TextDecoder().decode(output.subarray(0, length));
}
