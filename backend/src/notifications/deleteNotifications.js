import { readPages } from '../firestore/readPages.js';

export async function deleteNotifications(query) {
  for await (const snapshots of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref);
    await batch.commit();
  }
}
