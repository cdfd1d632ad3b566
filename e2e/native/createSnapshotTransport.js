const OPERATORS = {
  '==': (left, right) => left === right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
  in: (left, right) => right.includes(left),
};

/** A read-only sync transport that answers every query from the output of printSeed.js. */
export function createSnapshotTransport(documentsByPath) {
  function findDocuments({ path, documentId, filters = [], anyOf }) {
    return (documentsByPath[path] ?? []).filter((document) => {
      const matchesFilter = ([field, operator, value]) => OPERATORS[operator](document[field], value);
      return documentId
        ? document.id === documentId
        : filters.every(matchesFilter) && (anyOf?.some(matchesFilter) ?? true);
    });
  }

  return {
    fetchServerTime: async () => Date.now(),
    fetchDocuments: async (request) => findDocuments(request),
    listenToDocuments(request, { onServerSnapshot }) {
      const timer = setTimeout(() =>
        onServerSnapshot(new Map(findDocuments(request).map((document) => [document.id, document]))),
      );
      return () => clearTimeout(timer);
    },
  };
}
