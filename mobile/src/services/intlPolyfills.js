// Hermes lacks Intl.PluralRules, and its Intl.DateTimeFormat does not resolve every named time zone.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
// Intl.DateTimeFormat supplies only UTC offsets, and the root locale has the least data to prepare at start-up.
import '@formatjs/intl-datetimeformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
