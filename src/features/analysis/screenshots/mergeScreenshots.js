import { alignLines } from './alignLines';
import { createComparisonKey } from './compareLines';
import { groupConsecutive } from './geometry';
import { createLineIndex, findSimilarLines, indexLines } from './lineIndex';

// The first lines of a screenshot can be clipped or left over from the header.
const LEADING_LINE_COUNT = 4;

/** A segment is a contiguous part of the conversation, as lines: a bubble can span two screenshots. */
function createSegment(messages, pickIndex) {
  const lines = messages.flatMap(({ direction, lines: messageLines }) =>
    messageLines.map((line, index) => ({
      text: line.text,
      key: createComparisonKey(line),
      left: line.left,
      right: line.right,
      height: line.height,
      startsMessage: index === 0,
      direction,
      // The more of a bubble is visible, the more reliable its direction is.
      directionWeight: direction === 'unknown' ? 0 : messageLines.length,
    })),
  );
  return { pickIndex, lines };
}

/** Returns the best `{upper, upperStart, lines, score}` for which `lower` starts inside `upper`, or null. */
function findOverlap(lower, segments, lineIndex) {
  let best = null;
  for (let lowerStart = 0; lowerStart < Math.min(LEADING_LINE_COUNT, lower.lines.length); lowerStart += 1) {
    for (const { segment: upper, index: upperStart } of findSimilarLines(
      lineIndex,
      lower.lines,
      lowerStart,
    )) {
      const isInsideBest = upper === best?.upper && upperStart - lowerStart === best.offset;
      if (upper === lower || !segments.has(upper) || isInsideBest) continue;
      const alignment = alignLines(upper.lines, upperStart, lower.lines, lowerStart);
      if (alignment && alignment.score > (best?.score ?? 0)) {
        best = { ...alignment, upper, upperStart, offset: upperStart - lowerStart };
      }
    }
  }
  return best;
}

function joinMessages(lines) {
  return groupConsecutive(lines, (_, line) => !line.startsMessage).map((messageLines) => ({
    direction: messageLines.reduce((best, line) =>
      line.directionWeight > best.directionWeight ? line : best,
    ).direction,
    text: messageLines.map((line) => line.text).join(' '),
  }));
}

/**
 * Merges `messageLists`, one a screenshot, into `[{direction, text}]`. Overlaps determine the order;
 * parts that do not overlap stay in the order in which they were picked.
 */
export function mergeScreenshots(messageLists) {
  const segments = new Set(messageLists.map(createSegment));
  const lineIndex = createLineIndex();
  segments.forEach((segment) => indexLines(lineIndex, segment, 0));

  // The strongest overlaps are merged first, so that a repeated sentence cannot override them.
  const candidates = [...segments]
    .map((segment) => ({ segment, score: findOverlap(segment, segments, lineIndex)?.score ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.segment.pickIndex - a.segment.pickIndex);
  for (const { segment } of candidates) {
    const overlap = findOverlap(segment, segments, lineIndex);
    if (!overlap) continue;
    const { upper, upperStart, lines } = overlap;
    upper.lines = upper.lines.slice(0, upperStart).concat(lines);
    upper.pickIndex = Math.min(upper.pickIndex, segment.pickIndex);
    indexLines(lineIndex, upper, upperStart);
    segments.delete(segment);
  }
  return [...segments].sort((a, b) => a.pickIndex - b.pickIndex).flatMap(({ lines }) => joinMessages(lines));
}
