import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { loadStrings } from '../../locales';

const bundledStringsBackend = {
  type: 'backend',
  init() {},
  read: (language, _namespace, callback) => callback(null, loadStrings(language)),
};

/** Returns an i18next instance that loads only the active language, synchronously. */
export function createI18n(language) {
  const i18n = createInstance().use(bundledStringsBackend);
  i18n.init({ lng: language, fallbackLng: false, initAsync: false, interpolation: { escapeValue: false } });
  return i18n;
}
