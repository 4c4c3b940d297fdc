// Hermes delegates Intl to the operating system, whose time zone support varies by version.
// @date-fns/tz needs `timeZoneName: 'longOffset'`, and returns NaN without it.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
