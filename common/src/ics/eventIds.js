import { v5 as createNameBasedUuid } from 'uuid';

const UID_NAMESPACE = '3f0c5f0e-6b1d-4c57-9a43-8d2e71b6c9a4';
const OWN_UID_PATTERN = /^([A-Za-z0-9][\w:.-]{0,119})@porchlight$/;

export function getEventUid(eventId) {
  return `${eventId}@porchlight`;
}

export const isOwnUid = (uid) => OWN_UID_PATTERN.test(uid);

/** The same UID always gives the same id, and the UID of an exported event gives that event's id. */
export function getEventId(uid) {
  return OWN_UID_PATTERN.exec(uid)?.[1] ?? createNameBasedUuid(new TextEncoder().encode(uid), UID_NAMESPACE);
}
