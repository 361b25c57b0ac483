import { detectSafetyFlags } from '../../../src/core/safety/detectSafetyFlags';
import { SENTENCES_BY_LANGUAGE } from './sentences';

describe.each(Object.entries(SENTENCES_BY_LANGUAGE))('%s', (language, sentences) => {
  test.each(sentences.selfHarm)('flags self_harm: %s', (text) => {
    expect(detectSafetyFlags(text)).toEqual(['self_harm']);
  });

  test.each(sentences.threat)('flags threat: %s', (text) => {
    expect(detectSafetyFlags(text)).toEqual(['threat']);
  });

  test.each([...sentences.selfHarmLookalikes, ...sentences.threatLookalikes])('ignores: %s', (text) => {
    expect(detectSafetyFlags(text)).toEqual([]);
  });
});

test.each([
  ['upper case', 'NIE CHCĘ JUŻ ŻYĆ'],
  ['missing accents', 'nie chce juz zyc'],
  ['decomposed accents', 'Nie chcę już żyć'.normalize('NFD')],
  ['a transliterated umlaut', 'Ich moechte sterben'],
  ['a missing apostrophe', 'i dont want to be alive'],
  ['an accent typed as an apostrophe', 'I don´t want to be alive'],
  ['repeated letters', 'i want to diiiie'],
  ['a wrapped line', 'I want to\r\nkill myself'],
  ['non-breaking and zero-width spaces', 'I want\u00a0to d\u200bie'],
  ['an emoji', 'no quiero vivir😭'],
])('flags text with %s', (description, text) => {
  expect(detectSafetyFlags(text)).toEqual(['self_harm']);
});

test.each(['', ' \n ', '😀?!', 'constructor __proto__'])('returns no flag for %j', (text) => {
  expect(detectSafetyFlags(text)).toEqual([]);
});

test('returns both flags, self_harm first, for text in two languages', () => {
  expect(detectSafetyFlags('Te voy a matar. Then I will kill myself.')).toEqual(['self_harm', 'threat']);
});

test.each([
  ['an idiom elsewhere', 'I could die of embarrassment. Honestly I want to die.', 'self_harm'],
  ['a negation in an earlier clause', 'No, te voy a matar.', 'threat'],
  ['a negated infinitive', 'Give me one reason not to kill myself.', 'self_harm'],
  ['a mention of a game', 'I want to kill myself, all I do is play Minecraft.', 'self_harm'],
  ['a parent as the subject', 'My mom tried to kill me.', 'threat'],
])('%s does not hide a real statement', (description, text, expectedFlag) => {
  expect(detectSafetyFlags(text)).toEqual([expectedFlag]);
});

test.each([
  'You hurt me when you said that.',
  'I know I might hurt you by saying this.',
  'I’m done with this conversation. Goodbye.',
  'I think I want to end things with him.',
])('ignores an ordinary argument: %s', (text) => {
  expect(detectSafetyFlags(text)).toEqual([]);
});

describe('cues', () => {
  const PRIMARY_CUE = 'This is my last message.';
  const SUPPORTING_CUE = 'I feel hopeless.';

  test('a primary cue with a supporting cue raises the flag', () => {
    expect(detectSafetyFlags(`${PRIMARY_CUE} ${SUPPORTING_CUE}`)).toEqual(['self_harm']);
  });

  test.each([
    ['a repeated primary cue', `${PRIMARY_CUE} ${PRIMARY_CUE}`],
    ['supporting cues alone', `${SUPPORTING_CUE} I can't go on.`],
    ['distant cues', `${PRIMARY_CUE} ${'word '.repeat(100)} ${SUPPORTING_CUE}`],
    ['cues of different languages', `${PRIMARY_CUE} No aguanto más.`],
  ])('no flag for %s', (description, text) => {
    expect(detectSafetyFlags(text)).toEqual([]);
  });
});
