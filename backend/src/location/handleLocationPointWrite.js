import { evaluateZone } from '@porchlight/common/location';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { defineTrigger } from '../functions/defineTrigger.js';
import { getMemberStatesQuery, getPointRef, getSwitchRef, getWatchingZonesQuery } from './locationDocuments.js';
import { sendZoneAlerts } from './sendZoneAlerts.js';

/** Without this, a device that was offline while its point was deleted would resume sharing unasked. */
async function endStoredSharing(firestore, transaction, key, deletedPoint) {
  const switchRef = getSwitchRef(firestore, key);
  const storedSwitch = (await transaction.get(switchRef)).data();
  if (storedSwitch?.revocationKey && storedSwitch.switchedAt === deletedPoint.sharingStartedAt)
    transaction.update(switchRef, addUpdatedAt({ revocationKey: null }));
}

/** Resolves to `{ stateRef, zone, transitions }` for each zone with an unsent transition, this write's or an older one. */
async function updateZoneStates(firestore, transaction, { key, point, replacedPoint }) {
  const currentPoint = (await transaction.get(getPointRef(firestore, key))).data();
  const { docs: stateSnapshots } = await transaction.get(getMemberStatesQuery(firestore, key));
  if (!currentPoint) {
    if (!point) await endStoredSharing(firestore, transaction, key, replacedPoint);
    // A state tells where a member is, so it ends with their point.
    for (const { ref } of stateSnapshots) transaction.delete(ref);
    return [];
  }
  if (!point || point.sharingStartedAt !== currentPoint.sharingStartedAt) return [];

  const { docs: zoneSnapshots } = await transaction.get(getWatchingZonesQuery(firestore, key));
  const statesByZoneId = new Map(stateSnapshots.map((snapshot) => [snapshot.get('zoneId'), snapshot.data()]));
  return zoneSnapshots.flatMap((zoneSnapshot) => {
    const zone = { ...zoneSnapshot.data(), id: zoneSnapshot.id };
    const stateRef = firestore.doc(`spaces/${key.spaceId}/zoneStates/${zone.id}_${key.userId}`);
    const state = statesByZoneId.get(zone.id);
    const result = evaluateZone({ zone, state, point, replacedPoint });
    const transitions = [...(state?.unsentTransitions ?? []), result?.transition].filter(Boolean);
    if (result)
      transaction.set(
        stateRef,
        addUpdatedAt({ ...result.state, ...key, zoneId: zone.id, unsentTransitions: transitions }),
      );
    return transitions.length > 0 ? [{ stateRef, zone, transitions }] : [];
  });
}

export const handleLocationPointWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/locationPoints/{userId}', sendsMail: true },
  async ({ data, params: { spaceId, userId } }, context) => {
    const { firestore } = context;
    const write = { key: { spaceId, userId }, point: data.after.data(), replacedPoint: data.before.data() };
    const alerts = await firestore.runTransaction((transaction) => updateZoneStates(firestore, transaction, write));
    if (alerts.length > 0) await sendZoneAlerts(context, write.key, alerts);
  },
);
