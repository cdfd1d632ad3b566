import { LIMITS, MEGABYTE_BYTES } from '../limits/index.js';

/** Rejects a whole file. A fault in one event is a warning instead. */
export class IcsFileError extends Error {
  constructor(errorCode, message, params = {}) {
    super(message);
    this.name = 'IcsFileError';
    this.errorCode = errorCode;
    this.params = params;
  }
}

export function checkIcsFileSize(sizeBytes) {
  if (sizeBytes <= LIMITS.calendarFileSizeBytes) return;
  const limit = LIMITS.calendarFileSizeBytes / MEGABYTE_BYTES;
  throw new IcsFileError('calendar-file-too-large', `Expected at most ${limit} MB, got sizeBytes=${sizeBytes}`, {
    limit,
  });
}

export function checkEventCount(eventCount) {
  const limit = LIMITS.eventsPerCalendarFile;
  if (eventCount <= limit) return;
  throw new IcsFileError(
    'calendar-file-too-many-events',
    `Expected at most ${limit} events, got eventCount=${eventCount}`,
    { limit },
  );
}
