/** RFC 5545 allows no control character in text but a tab and an escaped line feed. */
export function replaceControlCharacters(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u00A0-\uFFFF]/g, ' ');
}
