/** The gap between appended items, which lets a move write only the moved item. */
export const POSITION_SPACING = 2 ** 20;

/** The smallest gap that a renumbering leaves, so that the next ten moves into it write one item each. */
const RENUMBERED_SPACING = 2 ** 10;

export function getAppendPosition(items) {
  return items.reduce((highestPosition, { position }) => Math.max(highestPosition, position), 0) + POSITION_SPACING;
}

/** The id breaks ties, so every device gets the same order. */
export function comparePositions(left, right) {
  return left.position - right.position || (left.id < right.id ? -1 : 1);
}

/**
 * Returns the `{ item, position }` changes that move sortedItems[fromIndex] to toIndex. That is one change, unless no
 * integer lies between the new neighbors; then the fewest following items that restore a gap are renumbered too.
 */
export function computeMoveChanges(sortedItems, fromIndex, toIndex) {
  if (fromIndex === toIndex || !sortedItems[fromIndex] || !sortedItems[toIndex]) return [];
  const otherItems = sortedItems.filter((_item, index) => index !== fromIndex);
  const lowerBound = otherItems[toIndex - 1]?.position ?? otherItems[0].position - 2 * POSITION_SPACING;

  function getSpacing(followerCount) {
    const nextItem = otherItems[toIndex + followerCount];
    return nextItem ? Math.floor((nextItem.position - lowerBound) / (followerCount + 2)) : POSITION_SPACING;
  }

  let followerCount = 0;
  while (getSpacing(followerCount) < (followerCount === 0 ? 1 : RENUMBERED_SPACING)) followerCount += 1;
  const spacing = getSpacing(followerCount);
  return [sortedItems[fromIndex], ...otherItems.slice(toIndex, toIndex + followerCount)].map((item, index) => ({
    item,
    position: lowerBound + (index + 1) * spacing,
  }));
}
