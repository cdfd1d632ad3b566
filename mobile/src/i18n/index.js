import { LANGUAGES } from '@porchlight/common/languages';
import { createInstance } from 'i18next';
import en from './en/index.js';
import es from './es/index.js';

export const i18n = createInstance();

let deviceSettings;

/** Returns the device's `{ languageTag, uses24HourClock, firstWeekdayIndex }`. */
export function getDeviceSettings() {
  return deviceSettings;
}

function getDeviceLanguage() {
  const [language] = deviceSettings.languageTag.split('-');
  return LANGUAGES.includes(language) ? language : 'en';
}

export function initializeTranslations(localeSettings) {
  deviceSettings = localeSettings;
  i18n.init({
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
}

/** A language of null follows the device. */
export function setLanguage(language) {
  const newLanguage = language ?? getDeviceLanguage();
  if (i18n.language !== newLanguage) i18n.changeLanguage(newLanguage);
}
