import { SPACE_CONTENT_DEFINITIONS } from '@porchlight/common/privacy';

export function createCursor({ ref }) {
  return { collection: ref.parent.id, documentId: ref.id };
}

export function getRemainingDefinitions(cursor) {
  return SPACE_CONTENT_DEFINITIONS.filter(({ collection }) => !cursor || collection >= cursor.collection);
}
