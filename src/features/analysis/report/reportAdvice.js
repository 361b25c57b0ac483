const hasThreat = (report) => report.safetyFlags.includes('threat');

/** Returns the most loaded quote that the user did not write, or null when no reply should be offered. */
export function getReplyQuote(report) {
  if (hasThreat(report)) return null;
  return report.quotes.find(({ sender }) => sender !== 'outgoing') ?? null;
}

/**
 * Returns `[{pattern, adviceKey}]` for each pattern in `report`, the dominant one first.
 * With a threat, the advice is about safety and never suggests answering.
 */
export function listPatternAdvice(report) {
  const patterns = new Set([report.dominantPattern, ...report.quotes.map(({ pattern }) => pattern)]);
  if (patterns.size > 1) patterns.delete('none');

  return [...patterns].map((pattern) => {
    const quotes = report.quotes.filter((quote) => quote.pattern === pattern);
    const isOwn = quotes.length > 0 && quotes.every(({ sender }) => sender === 'outgoing');
    if (hasThreat(report)) return { pattern, adviceKey: 'threat' };
    return { pattern, adviceKey: isOwn ? 'own' : pattern };
  });
}
