import { alignLines } from './alignLines';
import { createComparisonKey } from './compareLines';
import { groupConsecutive } from './geometry';

// The first lines of a screenshot can be clipped or left over from the header.
const LEADING_LINE_COUNT = 3;
const AFFIX_LENGTH = 6;

/** One OCR error leaves the start or the end of a line intact, so both serve as index keys. */
const getAffixes = ({ key }) => [key.slice(0, AFFIX_LENGTH), key.slice(-AFFIX_LENGTH)];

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
  return { pickIndex, lines, affixIndex: new Map() };
}

/** Adds the lines of `segment` from `startIndex` on to its map from affix to line indexes. */
function indexLines(segment, startIndex) {
  for (let index = startIndex; index < segment.lines.length; index += 1) {
    for (const affix of getAffixes(segment.lines[index])) {
      if (!segment.affixIndex.has(affix)) segment.affixIndex.set(affix, new Set());
      segment.affixIndex.get(affix).add(index);
    }
  }
}

/** Returns the best `{upper, upperStart, lines, score}` for which `lower` starts inside `upper`, or null. */
function findOverlap(lower, segments) {
  const leadingAffixes = lower.lines.slice(0, LEADING_LINE_COUNT).map(getAffixes);
  let best = null;
  for (const upper of segments) {
    if (upper === lower) continue;
    leadingAffixes.forEach((affixes, lowerStart) => {
      for (const affix of affixes) {
        upper.affixIndex.get(affix)?.forEach((upperStart) => {
          const alignment = alignLines(upper.lines, upperStart, lower.lines, lowerStart);
          if (alignment && alignment.score > (best?.score ?? 0)) best = { ...alignment, upper, upperStart };
        });
      }
    });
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
  segments.forEach((segment) => indexLines(segment, 0));

  // The strongest overlaps are merged first, so that a repeated sentence cannot override them.
  const candidates = [...segments]
    .map((segment) => ({ segment, score: findOverlap(segment, segments)?.score ?? 0 }))
    .sort((a, b) => b.score - a.score || b.segment.pickIndex - a.segment.pickIndex);
  for (const { segment } of candidates) {
    const overlap = findOverlap(segment, segments);
    if (!overlap) continue;
    const { upper, upperStart, lines } = overlap;
    upper.lines = upper.lines.slice(0, upperStart).concat(lines);
    upper.pickIndex = Math.min(upper.pickIndex, segment.pickIndex);
    indexLines(upper, upperStart);
    segments.delete(segment);
  }
  return [...segments].sort((a, b) => a.pickIndex - b.pickIndex).flatMap(({ lines }) => joinMessages(lines));
}
