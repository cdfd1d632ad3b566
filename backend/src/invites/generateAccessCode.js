import { randomInt } from 'node:crypto';
import { ACCESS_CODE_ALPHABET, ACCESS_CODE_LENGTH } from '@porchlight/common/spaces';

export function generateAccessCode() {
  const pickCharacter = () => ACCESS_CODE_ALPHABET[randomInt(ACCESS_CODE_ALPHABET.length)];
  return Array.from({ length: ACCESS_CODE_LENGTH }, pickCharacter).join('');
}
