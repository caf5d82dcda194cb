// Hermes has no Intl.PluralRules (i18next) and no `longOffset` time zone names (@date-fns/tz).
// Both polyfills need Intl.Locale, and locale data must follow its polyfill.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

import { getRandomValues } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { isTimeZone } from '@domain/dates';

// uuid reads crypto.getRandomValues, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;

// The polyfill cannot read the device's time zone and would default to UTC. It throws on a
// zone that it does not know, such as Android's `GMT+07:00`.
const deviceTimeZone = getCalendars()[0].timeZone;
if (deviceTimeZone && isTimeZone(deviceTimeZone) && '__setDefaultTimeZone' in Intl.DateTimeFormat) {
  (Intl.DateTimeFormat.__setDefaultTimeZone as (timeZone: string) => void)(deviceTimeZone);
}
