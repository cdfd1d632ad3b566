const PAGE_SIZE = 500;

/** Deletes every notification that `query` matches, a page at a time. */
export async function deleteNotifications(query) {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    const batch = query.firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    if (!page.empty) await batch.commit();
  } while (page.size === PAGE_SIZE);
}
