import fc from 'fast-check';
import { parseScreenshots } from '../../../src/features/analysis/parseScreenshots';
import { createScreenshot, cropToLines, incoming, layOutBubbles, outgoing } from './support/chatLayout';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
const WORDS = (
  'always never because nobody listen promise evening forgot sister kitchen answer believe ' +
  'excuse friends weekend money trust worried tired change reason dinner waiting enough'
).split(' ');
const CONVERSATION = [
  incoming('Where were you last night?'),
  outgoing('At my sister’s place'),
  incoming('You always have an excuse ready'),
  outgoing('It is not an excuse'),
  incoming('Then why did you not answer?'),
];

const captureMessages = (messages) => cropToLines(layOutBubbles(messages));
const parseMessageLists = (...messageLists) => parseScreenshots(messageLists.map(captureMessages));

describe('examples', () => {
  test('keeps the picked order of screenshots that do not overlap', () => {
    const [earlier, later] = [CONVERSATION.slice(0, 2), CONVERSATION.slice(2)];
    expect(parseMessageLists(later, earlier)).toEqual([...later, ...earlier]);
  });

  test('keeps a message that was sent twice inside the overlap', () => {
    const messages = [
      ...CONVERSATION.slice(0, 2),
      incoming('Answer me'),
      incoming('Answer me'),
      ...CONVERSATION.slice(2),
    ];
    expect(parseMessageLists(messages.slice(0, 4), messages.slice(2))).toEqual(messages);
  });

  test.each([
    ['a short reply', incoming('ok'), incoming('ok')],
    ['the same text from both sides', incoming('I love you so much'), outgoing('I love you so much')],
    ['texts that differ in a number', incoming('I will be there at 5'), incoming('I will be there at 6')],
  ])('does not take %s at the edges for an overlap', (_, last, first) => {
    const [earlier, later] = [
      [...CONVERSATION.slice(0, 2), last],
      [first, ...CONVERSATION.slice(2)],
    ];
    expect(parseMessageLists(earlier, later)).toEqual([...earlier, ...later]);
  });

  test('does not take a repeated sentence with a different continuation for an overlap', () => {
    const later = [CONVERSATION[2], outgoing('Please stop saying that')];
    expect(parseMessageLists(CONVERSATION, later)).toEqual([...CONVERSATION, ...later]);
  });

  test('replaces unreadable clipped lines at both edges', () => {
    const lines = layOutBubbles(CONVERSATION);
    const clipLine = ({ frame }) => ({
      text: 'vvvvv mmm nnnn uuuu rrrr',
      frame: { ...frame, height: frame.height / 2 },
    });
    const earlier = cropToLines([...lines.slice(0, 3), clipLine(lines[3])]);
    const later = cropToLines([clipLine(lines[1]), ...lines.slice(2)]);
    expect(parseScreenshots([earlier, later])).toEqual(CONVERSATION);
  });

  test('does not take the last line of a clipped outgoing bubble for the incoming column', () => {
    const messages = [
      outgoing('I only said that I would think about it first'),
      outgoing('You know that I never promised it'),
    ];
    const [, ...visibleLines] = layOutBubbles(messages);
    const directions = parseScreenshots([cropToLines(visibleLines)]).map(({ direction }) => direction);
    expect(directions).not.toContain('incoming');
  });

  test.each([15, 23])('merges a line of %i letters with a reading that has one more', (length) => {
    const text = 'whydidyounotanswerthephone'.slice(0, length);
    const [earlier, later] = [
      [CONVERSATION[0], outgoing(text)],
      [outgoing(`x${text}`), CONVERSATION[2]],
    ];
    expect(parseMessageLists(earlier, later)).toHaveLength(3);
  });

  test('keeps a line that OCR read in only one screenshot', () => {
    const later = CONVERSATION.filter((_, index) => index !== 0 && index !== 2);
    expect(parseMessageLists(CONVERSATION.slice(0, 4), later)).toEqual(CONVERSATION);
  });
});

describe('properties', () => {
  const messageArbitrary = fc.record({
    direction: fc.constantFrom('incoming', 'outgoing'),
    text: fc
      .noBias(fc.shuffledSubarray(WORDS, { minLength: 3, maxLength: 12 }))
      .map((words) => words.join(' ')),
  });
  const conversationArbitrary = fc.uniqueArray(messageArbitrary, {
    minLength: 8,
    maxLength: 30,
    size: 'max',
    selector: ({ text }) => text,
  });
  // Lines are cut anywhere, also inside a bubble.
  const scrollArbitrary = fc.record({
    messages: conversationArbitrary,
    stepLineCount: fc.integer({ min: 4, max: 12 }),
    overlapLineCount: fc.integer({ min: 2, max: 8 }),
  });

  function sliceLines({ messages, stepLineCount, overlapLineCount }) {
    const lines = layOutBubbles(messages);
    const slices = [];
    for (let start = 0; start + overlapLineCount < lines.length; start += stepLineCount) {
      slices.push(lines.slice(start, start + stepLineCount + overlapLineCount));
    }
    return slices.length > 0 ? slices : [lines];
  }

  test('overlapping screenshots in any order give the conversation', () => {
    const shuffledArbitrary = scrollArbitrary.chain((scroll) => {
      const slices = sliceLines(scroll);
      return fc.tuple(
        fc.constant(scroll.messages),
        fc.shuffledSubarray(slices, { minLength: slices.length }),
      );
    });
    const property = fc.property(shuffledArbitrary, ([messages, slices]) => {
      expect(parseScreenshots(slices.map(cropToLines))).toEqual(messages);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('one misread character a line does not duplicate messages', () => {
    const property = fc.property(scrollArbitrary, fc.nat(), (scroll, errorIndex) => {
      const misreadLine = ({ text, frame }) => {
        const index = errorIndex % text.length;
        return { frame, text: text.length > 12 ? `${text.slice(0, index)}x${text.slice(index + 1)}` : text };
      };
      const slices = sliceLines(scroll).map((lines, index) =>
        index % 2 === 1 ? lines.map(misreadLine) : lines,
      );
      const describeMessage = ({ direction, text }) => [direction, text.length];
      expect(parseScreenshots(slices.map(cropToLines)).map(describeMessage)).toEqual(
        scroll.messages.map(describeMessage),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a screenshot picked twice counts once, also with repeated messages', () => {
    const repeatedArbitrary = fc.array(fc.constantFrom(incoming('ok'), outgoing('ok'), ...CONVERSATION), {
      minLength: 1,
    });
    const property = fc.property(repeatedArbitrary, (messages) => {
      expect(parseMessageLists(messages, messages)).toEqual(messages);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary OCR results give only text that was read, and are not modified', () => {
    const coordinate = fc.integer({ min: -50, max: 2400 });
    const frame = fc.option(
      fc.record({ left: coordinate, top: coordinate, width: coordinate, height: fc.nat(120) }),
      { nil: undefined },
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('9:41', 'Message', 'Sam', 'ok 9:41 ✓', 'q', '< Back', ...WORDS),
    );
    const lineLists = fc.array(fc.array(fc.record({ text, frame }), { maxLength: 30, size: 'max' }), {
      maxLength: 4,
    });
    const property = fc.property(lineLists, fc.constantFrom(0, 1080, 2800), (lists, width) => {
      const screenshots = lists.map((lines) => createScreenshot(lines, { width }));
      const serializedInput = JSON.stringify(screenshots);
      const ocrText = lists
        .flat()
        .map((line) => line.text)
        .join(' ');
      for (const message of parseScreenshots(screenshots)) {
        expect(['incoming', 'outgoing', 'unknown']).toContain(message.direction);
        expect(message.text.split(' ').filter((word) => word === '' || !ocrText.includes(word))).toEqual([]);
      }
      expect(JSON.stringify(screenshots)).toBe(serializedInput);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});
