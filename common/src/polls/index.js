export * from './createPollFormSchema.js';
export * from './polls.js';
