import { eventDefinition } from '@porchlight/common/collections';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';

export function useCanEditEvents() {
  return canWriteDocument(eventDefinition, useSpace().membership);
}
