import { DELETED_USER_ID } from '@porchlight/common/privacy';

/**
 * Returns `value` with DELETED_USER_ID for each occurrence of userId, and without map entries keyed by it. A list keeps
 * one DELETED_USER_ID, because an empty list has another meaning: an event without assignees is for every member.
 */
export function replaceUserId(value, userId) {
  if (value === userId) return DELETED_USER_ID;
  if (Array.isArray(value)) {
    return value
      .map((element) => replaceUserId(element, userId))
      .filter((element, index, elements) => element !== DELETED_USER_ID || elements.indexOf(element) === index);
  }
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name]) => name !== userId)
      .map(([name, fieldValue]) => [name, replaceUserId(fieldValue, userId)]),
  );
}
