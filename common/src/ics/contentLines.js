const MAX_PARAMETER_COUNT = 100;
const MAX_TEXT_LINE_LENGTH = 20_000;
const QUOTED_PRINTABLE_PATTERN = /^[^:]{1,200};ENCODING=QUOTED-PRINTABLE/i;

/** A template that indents its lines makes each of them look like the continuation of a folded line. */
export function removeIndentation(text) {
  const isIndented = /^[ \t]+END:VEVENT/im.test(text) && !/^END:VEVENT/im.test(text);
  return isIndented ? text.replace(/^[ \t]+(?=[A-Z][A-Z\d-]*[:;])/gm, '') : text;
}

/** Returns each `{ text, lineNumber }`. A quoted-printable line that ends in `=` continues without a space. */
export function unfoldLines(text) {
  const lines = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  text.split(/\r\n?|\n/).forEach((rawLine, index) => {
    const isContinuation = hasSoftBreak || (/^[ \t]/.test(rawLine) && lines.length > 0);
    if (!isContinuation) isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(rawLine);
    if (isContinuation) lines.at(-1).text += /^[ \t]/.test(rawLine) ? rawLine.slice(1) : `\n${rawLine}`;
    else if (rawLine.trim()) lines.push({ text: rawLine, lineNumber: index + 1 });
    hasSoftBreak = isQuotedPrintable && rawLine.endsWith('=');
  });
  return lines;
}

function decodeQuotedPrintable(line) {
  const decodeBytes = (sequence) =>
    new TextDecoder().decode(Uint8Array.from(sequence.slice(1).split('='), (hex) => parseInt(hex, 16)));
  return line
    .replaceAll('=\n', '')
    .replace(/(=[\dA-F]{2})+/g, decodeBytes)
    .replace(/\r\n?|\n/g, '\\n');
}

/** Rewrites the deviations from RFC 5545 that exporters make, so that ical.js can parse the line. */
export function normalizeLine(line) {
  if (!/[;\\]/.test(line)) return line;
  // ical.js takes quadratic time in the number of parameters. The cut is far past the limit of any text field.
  const isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(line);
  const isUnbounded = isQuotedPrintable || line.split(';', MAX_PARAMETER_COUNT).length === MAX_PARAMETER_COUNT;
  const boundedLine = isUnbounded ? line.slice(0, MAX_TEXT_LINE_LENGTH) : line;
  return (
    (isQuotedPrintable ? decodeQuotedPrintable(boundedLine) : boundedLine)
      .replace(/^[^:"]*/, (head) => head.replace(/; +/g, ';'))
      // Outlook writes zone names that contain a colon without the quotes that they need.
      .replace(/^([\w-]+(?:;VALUE=[\w-]+)?;TZID=)([^";]{1,200})((?:;VALUE=[\w-]+)?:\d{8}T)/i, '$1"$2"$3')
      // Apple Calendar escapes quotes, and some web feeds escape colons.
      .replace(/(\\\\)|\\([":])/g, '$1$2')
  );
}
