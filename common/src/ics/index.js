export * from './decodeIcsBytes.js';
export * from './formatIcsFile.js';
export { checkIcsFileSize, IcsFileError } from './IcsFileError.js';
export * from './parseIcsFile.js';
export * from './planIcsImport.js';
