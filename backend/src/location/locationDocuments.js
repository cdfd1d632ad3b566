export function getPointRef(firestore, { spaceId, userId }) {
  return firestore.doc(`spaces/${spaceId}/locationPoints/${userId}`);
}

export function getSwitchRef(firestore, { spaceId, userId }) {
  return firestore.doc(`spaces/${spaceId}/locationSwitches/${userId}`);
}

export function getMemberStatesQuery(firestore, { spaceId, userId }) {
  return firestore.collection(`spaces/${spaceId}/zoneStates`).where('userId', '==', userId);
}

export function getWatchingZonesQuery(firestore, { spaceId, userId }) {
  return firestore.collection(`spaces/${spaceId}/safeZones`).where('watchedUserIds', 'array-contains', userId);
}
