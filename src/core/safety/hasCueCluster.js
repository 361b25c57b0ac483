// A longer window holds more cues by chance, so it needs a higher score.
const WINDOWS = [
  { wordCount: 60, minScore: 5 },
  { wordCount: 400, minScore: 6 },
];

function scoreCues(cues) {
  const countsByKind = new Map();
  let score = 0;
  for (const { kind } of cues) {
    const count = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, count);
    if (count <= kind.maxCount) score += kind.weight;
  }
  return score;
}

/**
 * Returns whether the `cues` in any window reach its minScore. A cue is `{start, pattern, kind}`, with
 * `kind` as `{weight, maxCount}`. A repeated pattern counts once.
 */
export function hasCueCluster(cues) {
  const latestCuesByPattern = new Map();
  return [...cues]
    .sort((first, second) => first.start - second.start)
    .some((cue) => {
      latestCuesByPattern.set(cue.pattern, cue);
      const latestCues = [...latestCuesByPattern.values()];
      return WINDOWS.some(
        ({ wordCount, minScore }) =>
          scoreCues(latestCues.filter(({ start }) => cue.start - start <= wordCount)) >= minScore,
      );
    });
}
