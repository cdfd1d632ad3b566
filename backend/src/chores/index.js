import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { defineJob } from '../functions/defineJob.js';
import { defineTrigger } from '../functions/defineTrigger.js';

// The handlers are imported on first use, which keeps the recurrence library out of every other function's cold start.

/** Every UTC offset is a multiple of 15 minutes. */
export const runMidnightRollover = defineJob({ schedule: '*/15 * * * *' }, async (context) =>
  (await import('./rollover.js')).rollOverDueSpaces(context),
);

export const handleSpaceScheduleChange = defineTrigger(
  onDocumentUpdated,
  { document: 'spaces/{spaceId}' },
  async (event, context) => (await import('./rollover.js')).handleSpaceScheduleChange(event, context),
);

export const handleChoreWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/chores/{choreId}' },
  async (event, context) => (await import('./handleChoreWrite.js')).handleChoreWrite(event, context),
);

export const handleRoutineUpdate = defineTrigger(
  onDocumentUpdated,
  { document: 'spaces/{spaceId}/routines/{routineId}' },
  async (event, context) => (await import('./handleRoutineUpdate.js')).handleRoutineUpdate(event, context),
);
