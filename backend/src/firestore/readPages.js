export const PAGE_SIZE = 400;

/** Yields the snapshots of `query` a page at a time. The consumer may change or delete them. */
export async function* readPages(query, pageSize = PAGE_SIZE) {
  const pageQuery = query.limit(pageSize);
  let snapshots = (await pageQuery.get()).docs;
  while (snapshots.length > 0) {
    yield snapshots;
    snapshots = snapshots.length < pageSize ? [] : (await pageQuery.startAfter(snapshots.at(-1)).get()).docs;
  }
}
