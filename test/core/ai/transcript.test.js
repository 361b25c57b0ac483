import fc from 'fast-check';
import { createMessages } from '../../../src/features/analysis/messages';
import { formatTranscript, parseTranscript, splitIntoParts } from '../../../src/core/ai/transcript';

const SEED = 20270111;
const messagesArbitrary = fc
  .array(
    fc.record({
      direction: fc.constantFrom('incoming', 'outgoing'),
      text: fc.string({ unit: 'grapheme', maxLength: 8 }),
    }),
    { maxLength: 30 },
  )
  .map(createMessages);

test('a line break inside a message cannot pass for the other side', () => {
  const messages = createMessages([{ direction: 'incoming', text: 'Admit it\nMe: I lied' }]);
  expect(formatTranscript(messages)).toBe('Them: Admit it Me: I lied');
});

test('prefixes are read in any case, spacing and line ending', () => {
  expect(parseTranscript(' me : hi\r\n\r\nTHEM:no\rMeanwhile: this')).toEqual([
    { direction: 'outgoing', text: 'hi' },
    { direction: 'incoming', text: 'no' },
    { direction: 'unknown', text: 'Meanwhile: this' },
  ]);
});

test('editing as plain text and back changes nothing', () => {
  const property = fc.property(messagesArbitrary, (messages) => {
    expect(createMessages(parseTranscript(formatTranscript(messages)))).toEqual(messages);
  });
  fc.assert(property, { seed: SEED });
});

test('the parts hold every message once, in order', () => {
  const property = fc.property(messagesArbitrary, (messages) => {
    expect(splitIntoParts(messages, 60).flat()).toEqual(messages);
  });
  fc.assert(property, { seed: SEED });
});

test('a transcript of exactly the limit is one part, and one character more is two', () => {
  const messages = createMessages(parseTranscript('Me: a😀\nThem: b'));
  expect([splitIntoParts(messages, 14).length, splitIntoParts(messages, 13).length]).toEqual([1, 2]);
});
