import { getCollectionDefinition, membershipDefinition, userDefinition } from '@porchlight/common/collections';

// A source is `{ spaceId, definition }`: one cached, subscribable set of documents. spaceId is null under users/.
// A copy of a definition with its own cacheName and getReadPlan is a second source on the same collection.

const USER_SCOPE = '_user';

export const USER_SOURCE = { spaceId: null, definition: userDefinition };

export const ownMembershipDefinition = {
  ...membershipDefinition,
  cacheName: 'ownMembership',
  getReadPlan: ({ userId }) => ({ mode: 'whole', documentId: userId }),
};

export function getSourceKey({ spaceId, definition }) {
  return `${spaceId ?? USER_SCOPE}/${definition.cacheName ?? definition.collection}`;
}

export function getSourceKeySpaceId(sourceKey) {
  const [scope] = sourceKey.split('/');
  return scope === USER_SCOPE ? null : scope;
}

export function getMutationSource({ spaceId, collection }) {
  return { spaceId, definition: getCollectionDefinition(collection) };
}
