const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const i18next = require('i18next');

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../src/locales');

function loadTranslation(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return { translation: Object.fromEntries(entries) };
}

/** Returns i18next's `t` for `language`. A key that English lacks too is an error. */
function createTranslator(language) {
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: loadTranslation('en'), [language]: loadTranslation(language) },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Translation key "${key}" is missing from src/locales/en/.`);
    },
  });
  return instance.t;
}

module.exports = { createTranslator };
