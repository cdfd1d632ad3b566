const FORMATTING_TAG_PATTERN =
  /<\/?(a|b|br|div|em|font|html-blob|i|li|ol|p|span|strong|u|ul|wbr)( [\w-]+=[^<>]*| ?\/)?>/gi;
const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ', '#39': "'" };

/** Converts the HTML that Google Calendar writes in a DESCRIPTION to plain text. Text without its tags is unchanged. */
export function convertRichText(text) {
  if (text.search(FORMATTING_TAG_PATTERN) === -1) return text;
  return text
    .replace(/<a [^<>]{0,200}href="([^"<>]*)"[^<>]*>([^<]*)/gi, (_tag, url, label) =>
      url.includes(label) ? url : `${label} (${url})`,
    )
    .replace(/<br ?\/?>|<[ou]l>|<\/(div|li|p)>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(FORMATTING_TAG_PATTERN, '')
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (_entity, name) => CHARACTERS_BY_ENTITY[name]);
}
