import { isAligned, MAX_EMOJI_INDENT } from './geometry';

// Ratios of the screenshot's width.
const MIN_MARGIN_DIFFERENCE = 0.04;
// Between these two, text can be a wide outgoing bubble or an incoming one beside an avatar.
const MIN_OUTGOING_LEFT = 0.17;
const MAX_INCOMING_LEFT = 0.235;
const MAX_OUTGOING_MARGIN = 0.09;
const MIN_BUBBLE_MARGIN = 0.07;
// In multiples of the font size.
const MAX_INCOMING_INDENT = 0.8;

const getRightMargin = (message, layout) => 1 - message.right / layout.width;

/** Returns the left margin minus the right margin: positive for a message that is closer to the right. */
const getMarginDifference = (message, layout) =>
  message.left / layout.width - getRightMargin(message, layout);

const isAtRightEdge = (message, layout) =>
  getRightMargin(message, layout) < MAX_OUTGOING_MARGIN && message.left > MIN_OUTGOING_LEFT * layout.width;

/** Returns the x at which all incoming text starts, or undefined if no message shows it. */
function findIncomingLeft(messages, layout) {
  // A short paragraph of a wide outgoing bubble is also closer to the left, but starts where that bubble does.
  const outgoingMessages = messages.filter((message) => isAtRightEdge(message, layout));
  // The first message may be only the last line of such a bubble.
  const getMaxLeft = (index) => (index === 0 ? MIN_OUTGOING_LEFT : MAX_INCOMING_LEFT) * layout.width;
  const lefts = messages
    .filter(
      (message, index) =>
        message.left < getMaxLeft(index) &&
        getMarginDifference(message, layout) < -MIN_MARGIN_DIFFERENCE &&
        !outgoingMessages.some((other) => isAligned(other.left, message.left, layout)),
    )
    .map((message) => message.left)
    .sort((a, b) => a - b);
  return lefts.find((left, index) => isAligned(left, lefts[index + 1], layout)) ?? lefts[0];
}

function getDirection(message, incomingLeft, layout) {
  if (isAtRightEdge(message, layout)) return 'outgoing';
  const difference = getMarginDifference(message, layout);
  if (incomingLeft !== undefined) {
    const indent = (message.left - incomingLeft) / layout.fontSize;
    if (indent < MAX_INCOMING_INDENT) return 'incoming';
    if (difference > -MIN_MARGIN_DIFFERENCE) return 'outgoing';
    return indent < MAX_EMOJI_INDENT ? 'incoming' : 'unknown';
  }
  // Beside an avatar, a wide incoming bubble is also closer to the right.
  const isAmbiguous = message.left < MAX_INCOMING_LEFT * layout.width;
  return difference > MIN_MARGIN_DIFFERENCE && !isAmbiguous ? 'outgoing' : 'unknown';
}

/** With all text on the left, names or full-width lines mean that the user's messages may be there too. */
function isSingleColumn(messages, directions, layout) {
  if (layout.hasHeadings) return true;
  if (directions.some((direction, index) => direction === 'outgoing' && messages[index].hasWord))
    return false;
  return (
    layout.hasNames ||
    messages.some((message) => message.hasWord && getRightMargin(message, layout) < MIN_BUBBLE_MARGIN)
  );
}

/** Returns `messages`, each with a `direction` of `incoming`, `outgoing` or `unknown`. */
export function assignDirections(messages, layout) {
  const incomingLeft = findIncomingLeft(messages, layout);
  const directions = messages.map((message) => getDirection(message, incomingLeft, layout));
  const isUnknown = isSingleColumn(messages, directions, layout);
  // The paragraphs of one bubble start at the same x.
  const continuesOutgoing = (index) =>
    [index - 1, index + 1].some(
      (other) =>
        directions[other] === 'outgoing' && isAligned(messages[other].left, messages[index].left, layout),
    );
  return messages.map((message, index) => {
    if (isUnknown) return { ...message, direction: 'unknown' };
    const isParagraph = directions[index] === 'unknown' && continuesOutgoing(index);
    return { ...message, direction: isParagraph ? 'outgoing' : directions[index] };
  });
}
