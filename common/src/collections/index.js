import * as definitions from './definitions/index.js';

export * from './definitions/index.js';
export * from './documents.js';

export const COLLECTION_DEFINITIONS = Object.values(definitions);

const definitionsByCollection = new Map(
  COLLECTION_DEFINITIONS.map((definition) => [definition.collection, definition]),
);

export function getCollectionDefinition(collection) {
  const definition = definitionsByCollection.get(collection);
  if (!definition) throw new Error(`No collection definition for collection=${collection}`);
  return definition;
}
