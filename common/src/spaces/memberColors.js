/** A membership stores one of these names; the app's theme gives its value. */
export const MEMBER_COLOR_NAMES = ['purple', 'orange', 'blue', 'green', 'pink', 'teal', 'red', 'olive'];

export function selectLeastUsedColor(usedColorNames) {
  const useCounts = MEMBER_COLOR_NAMES.map((name) => usedColorNames.filter((usedName) => usedName === name).length);
  return MEMBER_COLOR_NAMES[useCounts.indexOf(Math.min(...useCounts))];
}
