import { eventDefinition } from '@porchlight/common/collections';
import {
  checkIcsFileSize,
  decodeIcsBytes,
  formatIcsFile,
  IcsFileError,
  parseIcsFileInSteps,
  planIcsImport,
} from '@porchlight/common/ics';
import { i18n } from '../i18n/index.js';
import { enqueueEventChanges } from './calendar.js';
import { AppError } from './errors.js';
import { loadView } from './views.js';

const CHANGES_PER_BATCH = 500;

const yieldToRenderer = () => new Promise((resolve) => setTimeout(resolve));

async function parseFile({ files, getLocaleSettings }, { file, onProgress }) {
  checkIcsFileSize(await files.getFileSize(file.uri));
  const text = decodeIcsBytes(await files.readBytes(file.uri));
  const steps = parseIcsFileInSteps(text, {
    timeZone: getLocaleSettings().timeZone,
    defaultTitle: i18n.t('calendarFiles.untitled'),
  });
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    onProgress(value);
    await yieldToRenderer();
  }
}

/** Resolves to `{ changes, unchangedCount, warnings }` for a picked .ics file, and writes nothing. */
export async function readCalendarFile(session, { spaceId, file, onProgress }) {
  try {
    const { events, warnings } = await parseFile(session.services, { file, onProgress });
    const { documentsById } = await loadView(session, { spaceId, definition: eventDefinition });
    return { ...planIcsImport(documentsById, { events, warnings }), warnings };
  } catch (error) {
    throw error instanceof IcsFileError ? new AppError(error.errorCode, { params: error.params, cause: error }) : error;
  }
}

/** A delete mutation has no fields, so an update with the same edit time sets the importId of its tombstone. */
function addImportId(change, importId) {
  if (change.operation === 'delete') return [{ ...change, operation: 'update', fields: { importId } }, change];
  return [{ ...change, fields: { ...change.fields, importId } }];
}

/** Resolves to the importId once every change is stored on the device. The queue then sends them. */
export async function importCalendarChanges(session, { spaceId, changes, onProgress }) {
  const importId = session.services.createId();
  for (let index = 0; index < changes.length; index += CHANGES_PER_BATCH) {
    onProgress(index / changes.length);
    await yieldToRenderer();
    const batch = changes.slice(index, index + CHANGES_PER_BATCH).flatMap((change) => addImportId(change, importId));
    if (!(await enqueueEventChanges(session, spaceId, batch))) throw new AppError('storage-full');
  }
  return importId;
}

export async function exportCalendarFile(session, space) {
  const { files, clock } = session.services;
  const { documents, isSynced } = await loadView(session, { spaceId: space.id, definition: eventDefinition });
  if (!isSynced) throw new AppError('network');
  if (documents.length === 0) throw new AppError('calendar-empty');
  const baseName = space.name.replace(/[\s"#%*./:<>?\\|]+/g, ' ').trim() || i18n.t('calendar.title');
  const text = formatIcsFile(documents, { calendarName: space.name, now: clock.now() });
  await files.shareTextFile({ name: `${baseName}.ics`, mime: 'text/calendar', text });
}
