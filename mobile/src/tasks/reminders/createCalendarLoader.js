import { eventDefinition, membershipDefinition } from '@porchlight/common/collections';
import { selectCalendarSpaces } from '../../store/calendar.js';
import { selectOwnMembership, selectSpace, selectSpaceAccess } from '../../store/spaces.js';
import { selectUser } from '../../store/users.js';
import { loadView, selectView, subscribeToSource } from '../../store/views.js';

const getSources = (spaceId) => [eventDefinition, membershipDefinition].map((definition) => ({ spaceId, definition }));
const selectViews = (state, spaceId) => getSources(spaceId).map((source) => selectView(state, source));

function selectCalendars(state) {
  const calendars = [];
  const unknownSpaceIds = selectUser(state).spaceIds.filter((id) => selectSpaceAccess(state, id) === 'loading');
  for (const space of selectCalendarSpaces(state)) {
    const [eventView, membershipView] = selectViews(state, space.id);
    // Without the member list, an event assigned to others counts as unassigned, so that no reminder is missed.
    const memberships = membershipView.isSynced ? membershipView.documents : [selectOwnMembership(state, space.id)];
    const isKnown = eventView.isSynced || eventView.documents.length + eventView.tombstones.length > 0;
    if (isKnown) calendars.push({ space, events: eventView.documents, memberships });
    else unknownSpaceIds.push(space.id);
  }
  return { calendars, unknownSpaceIds };
}

/** Returns the values on which loadCalendars depends, for a shallow comparison. The cost grows only with the spaces. */
export function selectCalendarDependencies(state) {
  const user = selectUser(state);
  if (!user) return [null];
  return user.spaceIds.flatMap((spaceId) => [
    spaceId,
    selectSpace(state, spaceId),
    selectOwnMembership(state, spaceId),
    ...selectViews(state, spaceId),
  ]);
}

/** Keeps the events and members of every space with a calendar synchronized, from the first loadCalendars on. */
export function createCalendarLoader(session) {
  const unsubscribersBySpaceId = new Map();

  function followSpaces(spaceIds) {
    for (const [spaceId, unsubscribers] of unsubscribersBySpaceId) {
      if (spaceIds.includes(spaceId)) continue;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribersBySpaceId.delete(spaceId);
    }
    for (const spaceId of spaceIds.filter((id) => !unsubscribersBySpaceId.has(id))) {
      const unsubscribers = getSources(spaceId).map((source) => subscribeToSource(session, source));
      unsubscribersBySpaceId.set(spaceId, unsubscribers);
    }
  }

  return {
    /**
     * Resolves to `{ calendars, unknownSpaceIds }` from the device's copy, or to null if that lacks the user. A
     * calendar is `{ space, events, memberships }`; a space is unknown until its events have been downloaded.
     */
    async loadCalendars() {
      const spaceIds = selectCalendarSpaces(session.documentStore.getState()).map(({ id }) => id);
      followSpaces(spaceIds);
      await Promise.all(spaceIds.flatMap(getSources).map((source) => loadView(session, source)));
      const state = session.documentStore.getState();
      return selectUser(state) ? selectCalendars(state) : null;
    },
    close: () => followSpaces([]),
  };
}
