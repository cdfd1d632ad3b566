import { getSingleLineExcerpt } from '@porchlight/common/chat';
import { LIMITS } from '@porchlight/common/limits';

/** Returns the initialValues of the event form. The note keeps the whole message if the title does not. */
export function getEventPrefill({ text }) {
  const title = getSingleLineExcerpt(text.split('\n')[0], LIMITS.titleLength);
  return { title, note: title === text ? null : text };
}
