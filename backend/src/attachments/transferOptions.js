/** Each request holds a whole file in memory, so an instance serves few at a time. */
export const TRANSFER_OPTIONS = { memory: '1GiB', concurrency: 6, timeoutSeconds: 540 };
