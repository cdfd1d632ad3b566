export * from './attachments.js';
export * from './imageMetadata.js';
export * from './locationTags.js';
export * from './messageOrder.js';
export * from './readMarks.js';
export * from './threadRows.js';
export * from './threads.js';
export * from './timeline.js';
