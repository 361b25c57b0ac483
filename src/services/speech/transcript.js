export const EMPTY_TRANSCRIPT = { finalSegments: [], interimSegment: '' };

/** Applies a `result` event. Android and iOS 18 restart the text after each final result. */
export function applyResult({ finalSegments, interimSegment }, { isFinal, results }) {
  // An empty result does not retract the words that the user has already seen.
  const segment = results[0]?.transcript.trim() || interimSegment;
  if (!isFinal) return { finalSegments, interimSegment: segment };

  // The result that ends a session can repeat the previous final result.
  const isRepeated = interimSegment === '' && segment === finalSegments[finalSegments.length - 1];
  return {
    finalSegments: segment && !isRepeated ? [...finalSegments, segment] : finalSegments,
    interimSegment: '',
  };
}

export function formatTranscript({ finalSegments, interimSegment }) {
  return [...finalSegments, interimSegment].filter(Boolean).join(' ');
}
