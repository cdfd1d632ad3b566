import { isTombstone } from '@porchlight/common/collections';
import { getMemberships } from '../../spaces/getMemberships.js';
import { notifyUsers } from '../notifyUsers.js';

const SCHEDULE_FIELD_NAMES = ['start', 'end', 'timeZone', 'rrule', 'isCancelled'];
const MAX_CACHED_IMPORTS = 200;

/** Spares an instance all reads after the first event of an import. The notification id prevents duplicates. */
const importPromisesByKey = new Map();

/** Sends `notification` to the recipients of any of `events`, unless the space's calendar is off. */
async function notifyRecipients(context, events, notification) {
  const { firestore } = context;
  const [{ getEventRecipientIds }, spaceSnapshot, memberships] = await Promise.all([
    import('@porchlight/common/calendar'),
    firestore.doc(`spaces/${notification.spaceId}`).get(),
    getMemberships(firestore, notification.spaceId),
  ]);
  if (!spaceSnapshot.get('enabledModules')?.includes('calendar')) return;
  const recipientIds = events.flatMap((event) => getEventRecipientIds(event, memberships));
  await notifyUsers(context, recipientIds, { ...notification, moduleId: 'calendar' });
}

async function notifyOfImport(context, event) {
  const { spaceId, importId, assigneeIds, updatedBy } = event;
  const key = [spaceId, importId, ...assigneeIds].join('/');
  if (!importPromisesByKey.has(key)) {
    if (importPromisesByKey.size === MAX_CACHED_IMPORTS) importPromisesByKey.clear();
    const notification = {
      id: `import_${importId}`,
      type: 'eventsImported',
      spaceId,
      actorId: updatedBy,
      linkPath: `spaces/${spaceId}/calendar`,
    };
    importPromisesByKey.set(key, notifyRecipients(context, [event], notification));
  }
  try {
    await importPromisesByKey.get(key);
  } catch (error) {
    importPromisesByKey.delete(key);
    throw error;
  }
}

/** A later edit keeps importId and Undo resends it, but neither changes its edit time. */
function isImportWrite(before, { importId, fieldEditedAt, deletedAt }) {
  if (!importId) return false;
  // An import sets importId in a separate mutation before it deletes an event.
  return fieldEditedAt.importId !== before?.fieldEditedAt.importId || fieldEditedAt.importId === deletedAt;
}

/** `before` and `after` are the stored documents, or undefined. A write that changes no time costs no read. */
export async function handleEventWrite(context, { spaceId, eventId, before, after, waitForRelatedWrites }) {
  // Only a purge removes the document itself.
  if (!after) return;
  const [oldEvent, newEvent] = [before, after].map((data) =>
    data && !isTombstone(data) ? { ...data, id: eventId } : null,
  );
  if (SCHEDULE_FIELD_NAMES.every((name) => oldEvent?.[name] === newEvent?.[name])) return;

  const [{ resolveEventEdit }, { affectsNoticePeriod, describeEventChange }] = await Promise.all([
    import('./resolveEventEdit.js'),
    import('./describeEventChange.js'),
  ]);
  if (isImportWrite(before, after)) {
    if (affectsNoticePeriod({ oldEvent, newEvent }, context.clock.now()))
      await notifyOfImport(context, { ...before, ...after });
    return;
  }

  const { editedAt, updatedBy } = after;
  const eventCollection = context.firestore.collection(`spaces/${spaceId}/events`);
  const edit = await resolveEventEdit(eventCollection, { oldEvent, newEvent, editedAt, waitForRelatedWrites });
  const change = edit && describeEventChange(edit, context.clock.now());
  if (!change) return;
  const notification = { ...change, id: `event_${eventId}_${editedAt}`, spaceId, actorId: updatedBy };
  await notifyRecipients(context, [...edit.oldEvents, ...edit.newEvents], notification);
}
