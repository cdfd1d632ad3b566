import { planEventCopy, planEventDeletion, planEventUpdate } from '@porchlight/common/calendar';
import { eventDefinition, membershipDefinition } from '@porchlight/common/collections';
import { isModuleAvailable } from '@porchlight/common/modules';
import {
  buildCreateEdit,
  buildDeleteEdit,
  buildRestoreEdit,
  buildUpdateEdit,
  canWriteDocument,
  createDocument,
  enqueueEdits,
} from './documents.js';
import { AppError } from './errors.js';
import { selectOwnMembership, selectSpaces } from './spaces.js';
import { getView, loadView } from './views.js';

export function selectCalendarSpaces(state) {
  return selectSpaces(state).filter((space) =>
    isModuleAvailable('calendar', { space, membership: selectOwnMembership(state, space.id) }),
  );
}

export function selectCopyTargetSpaces(state, sourceSpaceId) {
  return selectCalendarSpaces(state).filter(
    ({ id }) => id !== sourceSpaceId && canWriteDocument(eventDefinition, selectOwnMembership(state, id)),
  );
}

function getEventsById(session, spaceId) {
  return getView(session, { spaceId, definition: eventDefinition }).documentsById;
}

function buildChangeEdit(spaceId, { operation, event, fields, isBaseline }) {
  const target = { ...event, spaceId };
  if (operation === 'create') return { ...buildCreateEdit(eventDefinition, target, fields), isBaseline };
  if (operation === 'update') return buildUpdateEdit(eventDefinition, target, fields);
  return (operation === 'delete' ? buildDeleteEdit : buildRestoreEdit)(eventDefinition, target);
}

function invertChange({ operation, event, fields }) {
  if (operation !== 'update') return { operation: operation === 'create' ? 'delete' : 'restore', event };
  const previousFields = Object.fromEntries(Object.keys(fields).map((name) => [name, event[name]]));
  return { operation, event: { ...event, ...fields }, fields: previousFields };
}

export function enqueueEventChanges(session, spaceId, changes) {
  return enqueueEdits(
    session,
    changes.map((change) => buildChangeEdit(spaceId, change)),
  );
}

export function createEvent(session, spaceId, fields) {
  return createDocument(session, eventDefinition, spaceId, fields);
}

/** `scope` is one of listChangeScopes. */
export function updateOccurrence(session, { occurrence, changedFields, scope }) {
  const { spaceId, id } = occurrence.event;
  const eventsById = getEventsById(session, spaceId);
  if (!eventsById.has(id)) throw new AppError('document-deleted');
  const edit = { occurrence, changedFields, scope, newSeriesId: session.services.createId() };
  enqueueEventChanges(session, spaceId, planEventUpdate(eventsById, edit));
}

/** Returns a function that undoes the deletion. */
export function deleteOccurrence(session, { occurrence, scope }) {
  const { spaceId } = occurrence.event;
  const changes = planEventDeletion(getEventsById(session, spaceId), { occurrence, scope });
  enqueueEventChanges(session, spaceId, changes);
  return () => enqueueEventChanges(session, spaceId, changes.map(invertChange));
}

export async function copyEventToSpace(session, { occurrence, targetSpaceId }) {
  const memberships = await loadView(session, { spaceId: targetSpaceId, definition: membershipDefinition });
  const changes = planEventCopy(getEventsById(session, occurrence.event.spaceId), {
    occurrence,
    newEventId: session.services.createId(),
    memberIds: [session.userId, ...memberships.documentsById.keys()],
  });
  enqueueEventChanges(session, targetSpaceId, changes);
}
