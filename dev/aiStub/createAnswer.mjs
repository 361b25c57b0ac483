import { readFileSync } from 'node:fs';

const LANGUAGE_LINE_PATTERN = /^Answer language: .+ \((en|es|pt|fr|de|it|pl)\)/m;
const SPEAKER_PREFIX_PATTERN = /^(?:Me|Them):\s*/;
const QUOTE_COUNT = 3;
const QUOTE_MAX_LENGTH = 200;

function loadTexts(systemMessage) {
  const language = LANGUAGE_LINE_PATTERN.exec(systemMessage)?.[1];
  if (!language) throw new Error(`The system message has no line matching ${LANGUAGE_LINE_PATTERN}.`);
  return JSON.parse(readFileSync(new URL(`answers/${language}.json`, import.meta.url), 'utf8'));
}

/** Returns the longest lines of `text` in their original order, from `Them:` lines if there are any. */
function selectQuotes(text) {
  const lines = text.split('\n').map((line) => line.trim());
  const toQuotes = (candidates) =>
    candidates
      .map((line) => [...line.replace(SPEAKER_PREFIX_PATTERN, '')].slice(0, QUOTE_MAX_LENGTH).join(''))
      .filter(Boolean);
  const theirQuotes = toQuotes(lines.filter((line) => line.startsWith('Them:')));
  const quotes = [...new Set(theirQuotes.length > 0 ? theirQuotes : toQuotes(lines))];
  const longestQuotes = quotes.toSorted((left, right) => right.length - left.length).slice(0, QUOTE_COUNT);
  return quotes.filter((quote) => longestQuotes.includes(quote));
}

function createAnalysis(texts, mode, { text }) {
  if (mode === 'healthy') {
    return {
      score: 8,
      dominantPattern: 'none',
      quotes: [],
      summary: `${texts.label} ${texts.healthySummary}`,
    };
  }
  const [score, pattern, summary] =
    mode === 'threat' ? [92, 'manipulation', texts.threatSummary] : [68, 'guilt_tripping', texts.summary];
  return {
    score,
    dominantPattern: pattern,
    quotes: selectQuotes(text).map((quote, index) => ({
      text: quote,
      pattern,
      explanation: texts.explanations[index],
    })),
    summary: `${texts.label} ${summary}`,
  };
}

const ANSWER_FACTORIES = {
  analysis: createAnalysis,
  rewrite: ({ casual, professional }, mode) => ({ score: mode === 'healthy' ? 8 : 62, casual, professional }),
  reflection: ({ label, reflection }) => ({ reflection: `${label} ${reflection}` }),
  voice_reply: ({ label, reply }) => ({ reply: `${label} ${reply}` }),
};

/** Returns the JSON value that a model would write for the Chat Completions request `body`. */
export function createAnswer(body, mode) {
  const schemaName = body.response_format?.json_schema?.name;
  if (!Object.hasOwn(ANSWER_FACTORIES, schemaName)) {
    throw new Error(`Unknown response_format.json_schema.name "${schemaName}".`);
  }
  const texts = loadTexts(body.messages.find(({ role }) => role === 'system').content);
  const fields = JSON.parse(body.messages.findLast(({ role }) => role === 'user').content);
  return {
    ...ANSWER_FACTORIES[schemaName](texts, mode, fields),
    safetyFlags: mode === 'threat' ? ['threat'] : [],
  };
}
