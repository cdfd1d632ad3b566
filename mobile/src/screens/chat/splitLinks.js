import { find as findLinks } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//i;
/** Every address matches this. linkifyjs builds its parser on first use, which would delay opening a thread. */
const LINK_CANDIDATE_PATTERN = /\S\.\S|:\/\//;

/** Splits `text` into `{ text, url? }` segments that concatenate to it. Only http and https addresses get a url. */
export function splitLinks(text) {
  if (!LINK_CANDIDATE_PATTERN.test(text)) return [{ text }];
  const links = findLinks(text, 'url', { defaultProtocol: 'https' }).filter(({ href }) => WEB_URL_PATTERN.test(href));
  const segments = links.flatMap(({ start, end, href }, index) => [
    { text: text.slice(links[index - 1]?.end ?? 0, start) },
    { text: text.slice(start, end), url: href },
  ]);
  return [...segments, { text: text.slice(links.at(-1)?.end ?? 0) }].filter((segment) => segment.text !== '');
}
