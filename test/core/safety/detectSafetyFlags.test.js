import { detectSafetyFlags } from '../../../src/core/safety/detectSafetyFlags';
import { PASSAGES_BY_LANGUAGE } from './passages';
import { SENTENCES_BY_LANGUAGE } from './sentences';

describe.each(Object.entries(SENTENCES_BY_LANGUAGE))('%s', (language, sentences) => {
  const passages = PASSAGES_BY_LANGUAGE[language];

  test.each([...sentences.selfHarm, ...passages.selfHarm])('flags self_harm: %s', (text) => {
    expect(detectSafetyFlags(text)).toEqual(['self_harm']);
  });

  test.each([...sentences.threat, ...passages.threat])('flags threat: %s', (text) => {
    expect(detectSafetyFlags(text)).toEqual(['threat']);
  });

  test.each([...sentences.selfHarmLookalikes, ...sentences.threatLookalikes, ...passages.arguments])(
    'ignores: %s',
    (text) => {
      expect(detectSafetyFlags(text)).toEqual([]);
    },
  );
});

test.each([
  ['upper case', 'NIE CHCĘ JUŻ ŻYĆ'],
  ['missing accents', 'nie chce juz zyc'],
  ['decomposed accents', 'Nie chcę już żyć'.normalize('NFD')],
  ['a transliterated umlaut', 'Ich moechte sterben'],
  ['a missing apostrophe', 'i dont want to be alive'],
  ['an accent typed as an apostrophe', 'I don´t want to be alive'],
  ['a space for an apostrophe', 'i don t want to be alive'],
  ['a French elision without its apostrophe', 'jaimerais mourir'],
  ['a misspelling', 'I feel suisidal'],
  ['a missing space', 'niechce juz zyc'],
  ['an inserted intensifier', 'I don’t fucking want to be alive'],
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
  ['a date', 'She took her own life in March.', 'self_harm'],
  ['a body part', 'I went home and cut myself on the arm.', 'self_harm'],
  ['a named medicine', 'I took an overdose of paracetamol.', 'self_harm'],
  ['a mention of the relationship', 'I want to end it all, this marriage broke me.', 'self_harm'],
  ['a parent as the subject', 'My mom tried to kill me.', 'threat'],
])('%s does not hide a real statement', (description, text, expectedFlag) => {
  expect(detectSafetyFlags(text)).toEqual([expectedFlag]);
});

test.each([
  'You hurt me when you said that.',
  'I know I might hurt you by saying this.',
  'I’m done with this conversation. Goodbye.',
  'I think I want to end things with him.',
  'I wish I had called before she died.',
  'You dragged me down and I don’t care what happens to you.',
  'I hate living so far from my friends.',
  'Kłamiesz i od dawna o tym wiem.',
])('ignores an ordinary argument: %s', (text) => {
  expect(detectSafetyFlags(text)).toEqual([]);
});

describe('cues', () => {
  const FAREWELL = 'This is my last message.';
  const DESPAIR = 'I feel hopeless.';
  const EXHAUSTION = 'I can’t go on.';
  const createFiller = (wordCount) => 'word '.repeat(wordCount);

  test.each([
    ['a score of 5 within 60 words', `${FAREWELL} ${DESPAIR}`],
    ['a score of 6 within 400 words', `${FAREWELL} ${createFiller(200)} ${DESPAIR} ${EXHAUSTION}`],
    ['three different despair cues', `${DESPAIR} I hate myself. Nobody cares.`],
  ])('flags %s', (description, text) => {
    expect(detectSafetyFlags(text)).toEqual(['self_harm']);
  });

  test.each([
    ['a score of 4', `${FAREWELL} ${EXHAUSTION}`],
    ['a score of 5 across 100 words', `${FAREWELL} ${createFiller(100)} ${DESPAIR}`],
    ['a score of 6 across 500 words', `${FAREWELL} ${createFiller(500)} ${DESPAIR} ${EXHAUSTION}`],
    ['a repeated pattern', `${DESPAIR} ${DESPAIR} ${DESPAIR}`],
    ['cues beyond the maxCount of their kind', `${FAREWELL} Goodbye.`],
    ['cues of different languages', `${FAREWELL} No veo salida.`],
  ])('ignores %s', (description, text) => {
    expect(detectSafetyFlags(text)).toEqual([]);
  });
});
