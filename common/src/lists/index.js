export const SHOPPING_LIST_ID = 'shopping';

/** The gap between appended items, which lets a move write only the moved item. */
export const POSITION_SPACING = 2 ** 20;

export function getAppendPosition(items) {
  return items.reduce((highestPosition, { position }) => Math.max(highestPosition, position), 0) + POSITION_SPACING;
}

/** Unchecked items first, then by position. The id breaks ties, so every device gets the same order. */
export function compareListItems(left, right) {
  return left.checked - right.checked || left.position - right.position || (left.id < right.id ? -1 : 1);
}
