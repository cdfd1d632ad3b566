import { buildEventTimeFields, MINUTES_PER_DAY } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { buildMovedEventFields, createScanDrafts, parseFlyerText } from '@porchlight/common/flyer';
import { LIMITS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit, enqueueEdits } from './documents.js';
import { AppError } from './errors.js';

const MAXIMUM_PHOTO_DIMENSION = 2400;

/** Resolves to the lines or blocks of text in a picked image. */
export async function recognizeFlyer({ services }, image) {
  let photo;
  try {
    photo = await services.pickers.encodeJpeg(image, { maxDimension: MAXIMUM_PHOTO_DIMENSION });
    return await services.textRecognizer.recognizeText(photo.uri);
  } catch (cause) {
    throw photo
      ? new AppError('flyer-recognition-failed', { cause })
      : new AppError('flyer-photo-unreadable', { cause });
  } finally {
    if (photo) services.files.deleteTemporaryFile(photo.uri);
  }
}

export function readScanDrafts({ services }, lines, { defaultTitle }) {
  if (lines.join('').length > LIMITS.flyerTextLength) {
    throw new AppError('flyer-too-long', { params: { limit: LIMITS.flyerTextLength } });
  }
  const { languageTag, timeZone } = services.getLocaleSettings();
  const referenceDate = getLocalDate(services.clock.now(), timeZone);
  return createScanDrafts(parseFlyerText(lines, { referenceDate, locale: languageTag }), { defaultTitle });
}

/** An all-day event is reminded in whole days, so `30 min before` becomes `on the day`. */
function getReminderMinutes({ timing }, minutes) {
  return timing.allDay && minutes !== null ? minutes - (minutes % MINUTES_PER_DAY) : minutes;
}

function planCreation(target, draft, { timeZone, importId, assigneeIds, reminderMinutes }) {
  const fields = {
    title: draft.title,
    location: draft.location,
    ...buildEventTimeFields(draft.timing, timeZone),
    assigneeIds,
    reminderMinutes: getReminderMinutes(draft, reminderMinutes),
    source: 'scan',
    importId,
  };
  return { edit: buildCreateEdit(eventDefinition, target, fields), undoEdit: buildDeleteEdit(eventDefinition, target) };
}

function planUpdate(event, draft, { timeZone, importId, assigneeIds, reminderMinutes }) {
  const fields = {
    ...buildMovedEventFields(draft, event, timeZone),
    ...(assigneeIds.length > 0 && { assigneeIds }),
    ...(reminderMinutes !== null && { reminderMinutes: getReminderMinutes(draft, reminderMinutes) }),
  };
  // Undo leaves importId alone: a change of that field is announced as an import.
  const previousFields = Object.fromEntries(Object.keys(fields).map((name) => [name, event[name]]));
  return {
    edit: buildUpdateEdit(eventDefinition, event, { ...fields, importId }),
    undoEdit: buildUpdateEdit(eventDefinition, { ...event, ...fields }, previousFields),
  };
}

/**
 * Creates an event for each of `rows`, `{ draft, updatedEvent? }`, or moves its updatedEvent. `options` are
 * `{ timeZone, assigneeIds, reminderMinutes }`. Returns a function that undoes the import.
 */
export function importScanDrafts(session, { spaceId, rows, ...options }) {
  const { createId } = session.services;
  const sharedOptions = { ...options, importId: createId() };
  const plans = rows.map(({ draft, updatedEvent }) =>
    updatedEvent
      ? planUpdate(updatedEvent, draft, sharedOptions)
      : planCreation({ spaceId, id: createId() }, draft, sharedOptions),
  );
  const [edits, undoEdits] = [plans.map(({ edit }) => edit), plans.map(({ undoEdit }) => undoEdit)];
  enqueueEdits(session, edits);
  return () => enqueueEdits(session, undoEdits);
}
