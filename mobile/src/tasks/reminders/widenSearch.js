/** Returns `searchDays(dayCount)` for the first of the ascending dayCounts whose results suffice, or for the last. */
export function widenSearch(dayCounts, { searchDays, isSufficient }) {
  let results;
  for (const dayCount of dayCounts) {
    results = searchDays(dayCount);
    if (isSufficient(results)) break;
  }
  return results;
}
