/**
 * Text layout splits a word that is wider than its line. For a title with a word of more than maxLineLength
 * characters, returns at most maxLineCount lines that end between words, the last with the remainder; otherwise null.
 */
export function wrapTitle(title, { maxLineLength, maxLineCount }) {
  const [firstWord, ...laterWords] = title.trim().split(/\s+/);
  if ([firstWord, ...laterWords].every(({ length }) => length <= maxLineLength)) return null;
  const lines = [firstWord];
  for (const word of laterWords) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (extendedLine.length <= maxLineLength || lines.length === maxLineCount) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}
