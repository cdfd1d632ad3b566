async function readCollections(parent) {
  const entryLists = await Promise.all(
    (await parent.listCollections()).map(async (collectionRef) => {
      // listDocuments includes a missing document that still has subcollections.
      const [references, { docs }] = await Promise.all([collectionRef.listDocuments(), collectionRef.get()]);
      const nestedEntries = await Promise.all(references.map(readCollections));
      return [...docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]), ...nestedEntries.flat()];
    }),
  );
  return entryLists.flat();
}

/** Resolves to every document of the project by path. It discovers the collections, so it covers any added later. */
export async function scanDatabase({ firestore }) {
  return new Map(await readCollections(firestore));
}

/** Searches the keys and values at any depth, including stored bytes. */
export function containsAnyText(value, texts) {
  const decodeBytes = (_name, field) => (field?.type === 'Buffer' ? Buffer.from(field.data).toString() : field);
  const json = JSON.stringify(value, decodeBytes) ?? '';
  return texts.some((text) => json.includes(text));
}

export function findPathsContaining(documentsByPath, texts) {
  return [...documentsByPath].filter((entry) => containsAnyText(entry, texts)).map(([path]) => path);
}
