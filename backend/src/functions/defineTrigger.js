import { resolveOptions } from './resolveOptions.js';

/**
 * Wraps a Firestore trigger, such as `defineTrigger(onDocumentCreated, { document: path }, handleEvent)`.
 * `handleEvent(event, context)` runs at least once for each write, in any order, and again if it throws.
 */
export function defineTrigger(onDocumentEvent, options, handleEvent) {
  return (context) =>
    onDocumentEvent({ retry: true, ...resolveOptions(options, context) }, (event) => handleEvent(event, context));
}
