import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@porchlight/common/limits';
import { offsetPosition } from '@porchlight/common/location';

const HOME_POSITION = { lat: 51.4613, lng: -0.3037 };

const getPosition = (eastM, northM) => offsetPosition(HOME_POSITION, { eastM, northM });

/** Zoe is at school, Daniel's phone has been silent for a while, and Maya and Leo do not share. */
export async function seedLocation(backend, { users, homeSpaceId: spaceId }) {
  const { owner, adult, child, childProfile } = users;
  const childIds = [child.userId, childProfile.userId];
  await backend.createDocuments(owner, spaceId, 'safeZones', [
    { name: 'Home', ...HOME_POSITION, radiusM: 100, watchedUserIds: childIds },
    { name: 'School', ...getPosition(560, 420), radiusM: 200, watchedUserIds: childIds },
    { name: 'Riverside pitch', ...getPosition(-420, 480), radiusM: 150, watchedUserIds: [child.userId] },
  ]);

  const points = [
    { userId: child.userId, ...getPosition(590, 380), ageMinutes: 2 },
    { userId: adult.userId, ...getPosition(-480, 20), ageMinutes: 95 },
  ];
  for (const { ageMinutes, ...point } of points) {
    const recordedAt = backend.clock.now() - ageMinutes * MINUTE_MS;
    await backend.firestore.doc(`spaces/${spaceId}/locationPoints/${point.userId}`).set({
      ...point,
      spaceId,
      accuracyM: 15,
      recordedAt,
      sharingStartedAt: recordedAt,
      needsConfirmation: false,
      extraUploadTimes: [],
      updatedAt: new Date(recordedAt),
    });
    await backend.firestore.doc(`spaces/${spaceId}/locationSwitches/${point.userId}`).set({
      userId: point.userId,
      spaceId,
      switchedAt: recordedAt,
      revocationKey: randomUUID(),
      updatedAt: new Date(recordedAt),
    });
  }
}
