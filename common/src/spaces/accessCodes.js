import * as v from 'valibot';

/** Keeps at most one character of each look-alike set: 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
export const ACCESS_CODE_ALPHABET = 'ACDEFHJKMNPRTVWXY23456789';
export const ACCESS_CODE_LENGTH = 6;

/** Removes white space, zero-width characters and dashes of any width, and converts to upper case. */
function normalizeAccessCode(typedCode) {
  return typedCode
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

export const accessCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeAccessCode),
  v.nonEmpty(),
  v.check((code) => code.length === ACCESS_CODE_LENGTH && /^[A-Z0-9]+$/.test(code), 'accessCode'),
);
