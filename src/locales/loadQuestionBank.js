// Metro resolves only literal paths. Each `require` runs on first use, so only the open bank is evaluated.
const LOADERS = {
  en: {
    psychological: () => require('./en/questionBanks/psychological.json'),
    thinking_patterns: () => require('./en/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./en/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./en/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./en/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./en/questionBanks/manipulation_honesty.json'),
  },
  es: {
    psychological: () => require('./es/questionBanks/psychological.json'),
    thinking_patterns: () => require('./es/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./es/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./es/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./es/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./es/questionBanks/manipulation_honesty.json'),
  },
  pt: {
    psychological: () => require('./pt/questionBanks/psychological.json'),
    thinking_patterns: () => require('./pt/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./pt/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./pt/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./pt/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./pt/questionBanks/manipulation_honesty.json'),
  },
  fr: {
    psychological: () => require('./fr/questionBanks/psychological.json'),
    thinking_patterns: () => require('./fr/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./fr/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./fr/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./fr/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./fr/questionBanks/manipulation_honesty.json'),
  },
  de: {
    psychological: () => require('./de/questionBanks/psychological.json'),
    thinking_patterns: () => require('./de/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./de/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./de/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./de/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./de/questionBanks/manipulation_honesty.json'),
  },
  it: {
    psychological: () => require('./it/questionBanks/psychological.json'),
    thinking_patterns: () => require('./it/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./it/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./it/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./it/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./it/questionBanks/manipulation_honesty.json'),
  },
  pl: {
    psychological: () => require('./pl/questionBanks/psychological.json'),
    thinking_patterns: () => require('./pl/questionBanks/thinking_patterns.json'),
    reasoning: () => require('./pl/questionBanks/reasoning.json'),
    relationship_patterns: () => require('./pl/questionBanks/relationship_patterns.json'),
    equality_respect: () => require('./pl/questionBanks/equality_respect.json'),
    manipulation_honesty: () => require('./pl/questionBanks/manipulation_honesty.json'),
  },
};

/** Returns `{readings, subscales: {id: {name, readings}}, questions: {id: text}}`. */
export function loadQuestionBank(language, area) {
  return LOADERS[language][area]();
}
