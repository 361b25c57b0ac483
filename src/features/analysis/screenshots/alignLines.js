import { isDamagedLine, isSameLine } from './compareLines';

// One short line at the end of a screenshot and the start of the next may have been sent twice.
const MIN_SINGLE_LINE_LENGTH = 8;
// After this many matching lines, a rough resemblance is enough.
const CONFIRMED_MATCH_COUNT = 2;

/** Combines two readings of a line. `source` provides the text, and `upperLine` the message boundary. */
function combineLines(upperLine, lowerLine, source) {
  const isLowerMoreReliable = lowerLine.directionWeight > upperLine.directionWeight;
  const { direction, directionWeight } = isLowerMoreReliable ? lowerLine : upperLine;
  return { ...source, startsMessage: upperLine.startsMessage, direction, directionWeight };
}

/** Aligns the lines of `lower` that precede the first matching line with those before it in `upper`. */
function alignLeadingLines(upperLineBefore, leadingLines) {
  const isClipped = isDamagedLine(leadingLines[leadingLines.length - 1], upperLineBefore);
  return isClipped ? leadingLines.slice(0, -1) : leadingLines;
}

/**
 * Aligns two line lists from `upper[upperStart]` and `lower[lowerStart]` until one ends. Returns null
 * if they do not overlap there, or `{lines, score}`: `lines` replaces `upper` from `upperStart` on, and
 * keeps any line that only one list has.
 */
export function alignLines(upper, upperStart, lower, lowerStart) {
  if (!isSameLine(upper[upperStart], lower[lowerStart])) return null;
  const lines = alignLeadingLines(upper[upperStart - 1], lower.slice(0, lowerStart));
  let mismatchCount = lines.length;
  let matchCount = 0;
  let score = 0;
  let upperIndex = upperStart;
  let lowerIndex = lowerStart;

  while (upperIndex < upper.length && lowerIndex < lower.length) {
    const upperLine = upper[upperIndex];
    const lowerLine = lower[lowerIndex];
    const isUpperEdge = upperIndex === upper.length - 1;
    const isLowerEdge = lowerIndex === lower.length - 1;
    let source = null;
    if (isSameLine(upperLine, lowerLine)) {
      matchCount += 1;
      score += upperLine.key.length;
      const isLowerClearer = lowerIndex > 0 ? !isLowerEdge : lowerLine.key.length > upperLine.key.length;
      source = isUpperEdge && isLowerClearer ? lowerLine : upperLine;
    } else if (isUpperEdge && isDamagedLine(upperLine, lowerLine)) {
      source = lowerLine;
    } else if ((isLowerEdge || matchCount >= CONFIRMED_MATCH_COUNT) && isDamagedLine(lowerLine, upperLine)) {
      source = upperLine;
    }

    if (source) {
      lines.push(combineLines(upperLine, lowerLine, source));
      upperIndex += 1;
      lowerIndex += 1;
      continue;
    }
    mismatchCount += 1;
    if (mismatchCount > matchCount + 1) return null;
    if (isSameLine(upper[upperIndex + 1], lowerLine)) lines.push(upper[upperIndex++]);
    else if (isSameLine(upperLine, lower[lowerIndex + 1])) lines.push(lower[lowerIndex++]);
    else lines.push(upper[upperIndex++], lower[lowerIndex++]);
  }

  const isIdentical = matchCount === upper.length && matchCount === lower.length;
  const hasEvidence = isIdentical || matchCount > 1 || score >= MIN_SINGLE_LINE_LENGTH;
  if (!hasEvidence || mismatchCount >= matchCount) return null;
  return {
    lines: lines.concat(upper.slice(upperIndex), lower.slice(lowerIndex)),
    score: score / (1 + mismatchCount),
  };
}
