import { isAdultRole } from '@porchlight/common/spaces';
import { FieldValue } from 'firebase-admin/firestore';
import { notifyAndMailUsers } from '../notifications/notifyAndMailUsers.js';
import { getMemberships } from '../spaces/getMemberships.js';

/** A transition stays in its state's unsentTransitions until it is sent, so a retry loses none and repeats none. */
export async function sendZoneAlerts(context, { spaceId, userId }, alerts) {
  const { firestore } = context;
  const adults = (await getMemberships(firestore, spaceId)).filter(({ role }) => isAdultRole(role));
  const recipientIds = adults.map((adult) => adult.userId);
  for (const { stateRef, zone, transitions } of alerts) {
    for (const { inside, changedAt } of transitions) {
      await notifyAndMailUsers(context, recipientIds, {
        id: `zone_${stateRef.id}_${changedAt}`,
        type: inside ? 'zoneArrived' : 'zoneLeft',
        moduleId: 'map',
        spaceId,
        actorId: userId,
        includesActor: true,
        linkPath: `spaces/${spaceId}/map`,
        params: { zoneName: zone.name, changedAt },
      });
    }
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(stateRef)).exists)
        transaction.update(stateRef, { unsentTransitions: FieldValue.arrayRemove(...transitions) });
    });
  }
}
