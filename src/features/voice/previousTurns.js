const MAX_PREVIOUS_TURNS = 12;

/** Returns the request's `previousTurns` for `exchanges` (`[{transcript, reply}]`, oldest first). */
export function createPreviousTurns(exchanges) {
  return exchanges
    .flatMap(({ transcript, reply }) => [
      { role: 'user', text: transcript },
      { role: 'assistant', text: reply },
    ])
    .slice(-MAX_PREVIOUS_TURNS);
}
