import { onDocumentUpdated } from 'firebase-functions/firestore';
import { defineTrigger } from '../functions/defineTrigger.js';

const isMapEnabled = (spaceSnapshot) => spaceSnapshot.get('enabledModules').includes('map');

/** Deletes the points that were written before Map was turned off. Each point's own trigger deletes its zone states. */
export const handleMapModuleChange = defineTrigger(
  onDocumentUpdated,
  { document: 'spaces/{spaceId}' },
  async ({ data: { before, after }, params }, { firestore }) => {
    if (!isMapEnabled(before) || isMapEnabled(after)) return;
    await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(firestore.collection(`spaces/${params.spaceId}/locationPoints`));
      for (const snapshot of docs) {
        if (snapshot.updateTime <= after.updateTime) transaction.delete(snapshot.ref);
      }
    });
  },
);
