// Each `require` runs on first use, so only the active language is evaluated.
const LOADERS = {
  en: () => require('./en'),
  es: () => require('./es'),
  pt: () => require('./pt'),
  fr: () => require('./fr'),
  de: () => require('./de'),
  it: () => require('./it'),
  pl: () => require('./pl'),
};

export function loadStrings(language) {
  return LOADERS[language]().default;
}
