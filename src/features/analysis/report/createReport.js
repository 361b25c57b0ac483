import { getBand, normalizePattern } from '../../../core/ai/toxicity';
import { createRecordId } from '../../../core/records/createRecordRepository';
import { parseTranscript } from '../../../core/ai/transcript';

/** Returns `outgoing`, `incoming`, `both` when each side wrote these words, or `unknown`. */
export function findQuoteSender(messages, quoteText) {
  const firstLine = parseTranscript(quoteText)[0]?.text.trim() ?? quoteText;
  const matches = messages.filter(({ text }) => text.includes(firstLine));
  // A whole message is a likelier source than the same words inside a longer one.
  const wholeMatches = matches.filter(({ text }) => text.trim() === firstLine);
  const directions = new Set(
    (wholeMatches.length > 0 ? wholeMatches : matches).map(({ direction }) => direction),
  );
  if (directions.has('outgoing') && directions.has('incoming')) return 'both';
  return directions.size === 1 ? [...directions][0] : 'unknown';
}

/** Builds a report record from the server's `result`. */
export function createReport({ sourceText, imageCount, result, now }) {
  const messages = parseTranscript(sourceText);
  return {
    id: createRecordId(),
    createdAt: now.toISOString(),
    sourceText,
    imageCount,
    score: result.score,
    band: getBand(result.score),
    dominantPattern: normalizePattern(result.dominantPattern),
    quotes: result.quotes.map(({ text, pattern, explanation }) => ({
      text,
      pattern: normalizePattern(pattern),
      explanation,
      sender: findQuoteSender(messages, text),
    })),
    summary: result.summary,
    safetyFlags: result.safetyFlags,
  };
}
