import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';

const HASH_SIZE_BYTES = 32;

/** A code has only 28 bits, so a fast hash could be inverted within the code's lifetime. */
export async function hashCode(code, salt) {
  return (await promisify(scrypt)(code, salt, HASH_SIZE_BYTES)).toString('hex');
}
