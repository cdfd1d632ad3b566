/** Resolves to i18next's `t` for `language`. mailTexts is a domain's `{ en, es }` dictionaries, in its mailTexts.js. */
export async function createMailTranslator(mailTexts, language) {
  const { createInstance } = await import('i18next');
  return createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(Object.entries(mailTexts).map(([code, translation]) => [code, { translation }])),
    keySeparator: false,
    nsSeparator: false,
    // Every mail is plain text.
    interpolation: { escapeValue: false },
  });
}
