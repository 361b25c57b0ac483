import { parseTranscript } from '../../../../src/core/ai/transcript';
import { findQuoteSender } from '../../../../src/features/analysis/report/createReport';
import { getReplyQuote, listPatternAdvice } from '../../../../src/features/analysis/report/reportAdvice';
import { splitByQuotes } from '../../../../src/features/analysis/report/splitByQuotes';

describe('findQuoteSender', () => {
  test.each([
    ['the side that wrote it', 'Me: hi\nThem: You owe me this', 'incoming'],
    [
      'the author when the user quotes it back',
      'Me: Did you say "You owe me"?\nThem: You owe me',
      'incoming',
    ],
    ['both when each side wrote it', 'Me: You owe me\nThem: You owe me', 'both'],
    ['unknown in text without sides', 'You owe me', 'unknown'],
  ])('gives %s', (_name, transcript, expectedSender) => {
    expect(findQuoteSender(parseTranscript(transcript), 'You owe me')).toBe(expectedSender);
  });
});

describe('advice', () => {
  const ownQuote = { text: 'Fine.', pattern: 'passive_aggression', sender: 'outgoing' };
  const theirQuote = { text: 'You imagined it', pattern: 'gaslighting', sender: 'incoming' };
  const report = { dominantPattern: 'gaslighting', quotes: [ownQuote, theirQuote], safetyFlags: [] };

  test('a reply answers their top quote, never the user’s own', () => {
    expect(getReplyQuote(report)).toBe(theirQuote);
  });

  test('a pattern found only in the user’s words gets advice for their own messages', () => {
    expect(listPatternAdvice(report)).toEqual([
      { pattern: 'gaslighting', adviceKey: 'gaslighting' },
      { pattern: 'passive_aggression', adviceKey: 'own' },
    ]);
  });

  test('with a threat all advice is about safety', () => {
    const advice = listPatternAdvice({ ...report, safetyFlags: ['threat'] });
    expect(advice.map(({ adviceKey }) => adviceKey)).toEqual(['threat', 'threat']);
  });
});

test('overlapping quotes highlight each character once', () => {
  const quotes = [
    { text: 'cde', pattern: 'second' },
    { text: 'bcd', pattern: 'first' },
  ];
  expect(splitByQuotes('abcdef', quotes)).toEqual([
    { text: 'a', pattern: null },
    { text: 'bcd', pattern: 'first' },
    { text: 'e', pattern: 'second' },
    { text: 'f', pattern: null },
  ]);
});
