import { parseScreenshots } from '../../../src/features/analysis/parseScreenshots';
import {
  createInterfaceLines,
  createOcrLine,
  createScreenshot,
  cropToLines,
  incoming,
  layOutBubbles,
  outgoing,
  SCREEN_WIDTH,
  SMALL_FONT_SIZE,
  TEXT_MARGIN,
  unknown,
} from './support/chatLayout';

const LONG_TEXT = 'After everything that I have done for you this year you could at least answer the phone';
const CONVERSATION = [
  incoming('Why did you not call?'),
  outgoing('I was still at work'),
  incoming(LONG_TEXT),
];
const RIGHT_EDGE = SCREEN_WIDTH - TEXT_MARGIN;

const parseLines = (lines, size) => parseScreenshots([createScreenshot(lines, size)]);
const createSmallLine = (text, position) => createOcrLine(text, { ...position, fontSize: SMALL_FONT_SIZE });

describe('messages', () => {
  test('joins wrapped lines and takes directions from the margins', () => {
    expect(parseLines(layOutBubbles(CONVERSATION))).toEqual(CONVERSATION);
  });

  test('ignores how OCR groups and orders lines', () => {
    const lines = layOutBubbles(CONVERSATION).reverse();
    const screenshot = { ...createScreenshot([]), blocks: [{ text: '', lines }] };
    expect(parseScreenshots([screenshot])).toEqual(CONVERSATION);
  });

  test('joins a line that OCR split at an emoji', () => {
    const first = createOcrLine('That was great', { left: TEXT_MARGIN, top: 500 });
    const second = createOcrLine('thank you', { left: TEXT_MARGIN + first.frame.width + 60, top: 502 });
    expect(parseLines([second, first])).toEqual([incoming('That was great thank you')]);
  });

  test.each([
    'at 5:30',
    '5:30',
    'Today',
    'ok',
    'k',
    '??',
    'Read',
    '5 min',
    'a 5 min',
    'Friday',
    'online',
    'Really',
    'um 18:30',
    'Hoy',
  ])('keeps the message "%s" on either side', (text) => {
    const messages = [incoming(text), ...CONVERSATION, outgoing(text), incoming(text)];
    expect(parseLines([...createInterfaceLines(), ...layOutBubbles(messages)])).toEqual(messages);
  });

  test.each(['Really', 'Robin Hale', 'ok', 'see you at 5:30', 'online'])(
    'keeps "%s" at the top of a cropped screenshot',
    (text) => {
      const messages = [incoming(text), ...CONVERSATION];
      expect(parseScreenshots([cropToLines(layOutBubbles(messages))])).toEqual(messages);
    },
  );

  test('keeps a weekday that is the last line of a wrapped message', () => {
    const lines = [
      createOcrLine('I can only come and see you on', { left: TEXT_MARGIN, top: 500 }),
      createOcrLine('Friday', { left: TEXT_MARGIN, top: 557 }),
    ];
    expect(parseLines(lines)).toEqual([incoming('I can only come and see you on Friday')]);
  });

  test('returns no messages for screenshots without text', () => {
    expect(parseScreenshots([createScreenshot([]), createScreenshot([])])).toEqual([]);
  });
});

describe('interface text', () => {
  test.each([
    ['last seen today at 14:02', 'Type a message', 'Yesterday 9:41 PM', 'Delivered'],
    ['en línea', 'Escribe un mensaje', 'Ayer', 'Leído 21:41'],
    ['visto por último hoje às 14:02', 'Mensagem', 'Ontem', 'Entregue'],
    ['en ligne', 'Écrivez un message…', 'Aujourd’hui 21:41', 'Distribué'],
    ['zuletzt online heute um 14:02', 'Nachricht', 'Gestern', 'Gelesen: 21:41'],
    ['sta scrivendo…', 'Scrivi un messaggio', 'Oggi', 'Consegnato'],
    ['dostępny', 'Wiadomość', 'Wczoraj', 'Dostarczono'],
  ])('removes "%s", "%s", "%s" and "%s"', (subtitle, placeholder, date, receipt) => {
    const lines = [
      ...createInterfaceLines({ subtitle, placeholder }),
      createOcrLine(date, { center: SCREEN_WIDTH / 2, top: 380 }),
      ...layOutBubbles(CONVERSATION),
      createSmallLine(receipt, { right: RIGHT_EDGE, top: 1100 }),
    ];
    expect(parseLines(lines)).toEqual(CONVERSATION);
  });

  test('removes a centered system notice', () => {
    const notice = createOcrLine('Alex left the group', { center: SCREEN_WIDTH / 2, top: 1200 });
    expect(parseLines([...layOutBubbles(CONVERSATION), notice])).toEqual(CONVERSATION);
  });

  test('removes stray characters in a photo', () => {
    const fragment = createOcrLine('y, Y', { left: 420, top: 1300 });
    expect(parseLines([...layOutBubbles(CONVERSATION), fragment])).toEqual(CONVERSATION);
  });

  test('removes the keyboard and the unsent draft', () => {
    const keys = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].flatMap((row, rowIndex) =>
      [...row].map((key, index) =>
        createOcrLine(key, { left: 40 + index * 105, top: 1700 + rowIndex * 140 }),
      ),
    );
    const draft = createOcrLine('I do not think that', { left: 160, top: 1550 });
    expect(parseLines([...layOutBubbles(CONVERSATION), draft, ...keys])).toEqual(CONVERSATION);
  });

  test('removes sender names in a group chat', () => {
    const name = createSmallLine('Alex Moreau', { left: TEXT_MARGIN, top: 440 });
    expect(parseLines([name, ...layOutBubbles(CONVERSATION)])).toEqual(CONVERSATION);
  });

  test('does not attribute a quoted message to the person who replies', () => {
    const quote = ['You', 'I never said that'].map((text, index) =>
      createOcrLine(text, { left: TEXT_MARGIN + 30, top: 370 + index * 50, fontSize: 38 }),
    );
    expect(parseLines([...quote, ...layOutBubbles(CONVERSATION)])).toEqual(CONVERSATION);
  });
});

describe('timestamps merged into the last line', () => {
  test.each([
    ['Where are you? 9:41 PM', 'Where are you?'],
    ['ok 21:41', 'ok'],
    ['see you at 5:30 21:41', 'see you at 5:30'],
    ['what are you looking at 21:41 ✓✓', 'what are you looking at'],
    ['see you at 5:30', 'see you at 5:30'],
  ])('reads "%s" as "%s"', (ocrText, expectedText) => {
    const lines = layOutBubbles([
      incoming('Are you home 21:39'),
      outgoing('Not yet 21:40 //'),
      outgoing(ocrText),
    ]);
    expect(parseLines(lines)).toEqual([
      incoming('Are you home'),
      outgoing('Not yet'),
      outgoing(expectedText),
    ]);
  });

  test('keeps a final time in an app without timestamps in its bubbles', () => {
    const messages = [...CONVERSATION, outgoing('My train leaves 18:45')];
    expect(parseLines(layOutBubbles(messages))).toEqual(messages);
  });

  test('keeps a final time in a bubble whose timestamp is a separate line', () => {
    const messages = [incoming('My train leaves 18:45'), outgoing('Mine arrives 19:10')];
    const timestamps = [
      createSmallLine('17:02', { left: 520, top: 515 }),
      createSmallLine('17:03', { right: RIGHT_EDGE, top: 665 }),
    ];
    expect(parseLines([...layOutBubbles(messages), ...timestamps])).toEqual(messages);
  });
});

describe('layouts', () => {
  test.each([incoming, outgoing])('assigns a one-sided run (%p)', (createMessage) => {
    const messages = ['Answer me', LONG_TEXT, 'Hello?', 'I can see that you read it'].map(createMessage);
    expect(parseLines(layOutBubbles(messages))).toEqual(messages);
  });

  test('assigns a short paragraph to its wide outgoing bubble', () => {
    const wideLines = layOutBubbles([outgoing(LONG_TEXT)]);
    const paragraph = createOcrLine('Please', { left: wideLines[0].frame.left, top: 730 });
    expect(parseLines([...wideLines, paragraph])).toEqual([outgoing(LONG_TEXT), outgoing('Please')]);
  });

  test('removes the chat list of a tablet', () => {
    const size = { width: 2800, height: 1800 };
    const chatList = ['Dentist reminder', 'Your parcel is on the way', 'Book club tonight'].map(
      (text, index) => createOcrLine(text, { left: 180, top: 500 + index * 110 }),
    );
    const paneLines = layOutBubbles(CONVERSATION, { width: 2000 }).map(({ text, frame }) => ({
      text,
      frame: { ...frame, left: frame.left + 800 },
    }));
    expect(parseLines([...chatList, ...paneLines], size)).toEqual(CONVERSATION);
  });

  test('assigns no direction in a single-column app', () => {
    const rows = [
      ['robin_h Today at 9:41 PM', 500],
      ['Where were you', 560],
      ['Answer me', 620],
      ['Alex Moreau 9:42 PM', 730],
      ['At the library', 790],
    ];
    expect(parseLines(rows.map(([text, top]) => createOcrLine(text, { left: 170, top })))).toEqual(
      ['Where were you', 'Answer me', 'At the library'].map(unknown),
    );
  });

  test('assigns no direction to text with equal margins', () => {
    const line = createOcrLine('I have told you this so many times now', {
      center: SCREEN_WIDTH / 2,
      top: 900,
    });
    expect(parseLines([line])).toEqual([unknown(line.text)]);
  });
});

describe('missing frames', () => {
  test('uses the frame of the block for lines without one', () => {
    const screenshot = createScreenshot(layOutBubbles(CONVERSATION));
    const blocks = screenshot.blocks.map((block) => ({ ...block, lines: [{ text: block.text }] }));
    expect(parseScreenshots([{ ...screenshot, blocks }])).toEqual(CONVERSATION);
  });

  test('keeps the OCR order, without directions, when there are no frames', () => {
    const lines = ['9:41', 'Where are you', 'Today', 'at 5:30', 'Type a message'].map((text) => ({ text }));
    expect(parseLines(lines)).toEqual(['Where are you', 'Today', 'at 5:30'].map(unknown));
  });

  test('puts a block without a frame after the block read before it', () => {
    const [firstLine, ...otherLines] = layOutBubbles(CONVERSATION);
    const [firstMessage, ...otherMessages] = CONVERSATION;
    expect(parseLines([firstLine, { text: 'Hello?' }, ...otherLines])).toEqual([
      firstMessage,
      unknown('Hello?'),
      ...otherMessages,
    ]);
  });
});

test.each(['a 6 min', 'a 5min', 'a1min v'])(
  'removes the relative time "%s" with its misread icons',
  (text) => {
    const lines = layOutBubbles(CONVERSATION.slice(0, 2));
    const { left, top, width } = lines[1].frame;
    const timeLine = createOcrLine(text, { right: left + width, top: top + 66, fontSize: 41 });
    expect(parseLines([...createInterfaceLines(), ...lines, timeLine])).toEqual(CONVERSATION.slice(0, 2));
  },
);
