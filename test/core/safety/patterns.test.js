import { createPatternCompiler, expandAlternative } from '../../../src/core/safety/compilePatterns';
import { indexText } from '../../../src/core/safety/indexText';
import { createPatternMatcher } from '../../../src/core/safety/matchPatterns';
import { PHRASE_LISTS, SHARED_CLASSES } from '../../../src/core/safety/phrases';

const CLASSES = { negation: 'not', pet: 'cat|guinea_pig' };

function hasMatch(source, text) {
  const pattern = createPatternCompiler(CLASSES)(source);
  return createPatternMatcher(indexText(text))(pattern).length > 0;
}

function expandFully(alternative) {
  expandAlternative(alternative).variants?.forEach(expandFully);
}

test.each([
  ['red|blue car', 'a blue car', 'a green car'],
  ['walk(|s|ed)', 'walked', 'walking'],
  ['walk*', 'walking', 'sidewalk'],
  ['my @pet', 'my guinea pig', 'my guinea'],
  ['a big? cat', 'a cat', 'a small cat'],
  ['a ~2 cat', 'a big old cat', 'a very big old cat'],
  ['is ~2 here', 'is still here', 'is not here'],
  ['is ~2 here', 'is, still here', 'is. Still here'],
  ['is ~2 here', 'is\nhere', 'is\nstill here'],
  ['go $', 'go, now', 'go home'],
  ['go !home', 'go, home is near', 'go home'],
  ['!never go', 'never, go', 'never go'],
  ['tür', 'Tuer', 'Tor'],
  ['(my|our)_(cat|dog)(|s)', 'our dogs', 'our bird'],
])('pattern "%s" matches %j and not %j', (source, matchingText, otherText) => {
  expect(hasMatch(source, matchingText)).toBe(true);
  expect(hasMatch(source, otherText)).toBe(false);
});

test.each([
  ['café', 'Invalid word "café"'],
  ['go*', 'Invalid word "go*"'],
  ['@missing', 'Unknown word class "@missing"'],
  ['big? cat', 'must start with a required term'],
])('pattern "%s" is rejected', (source, message) => {
  expect(() => hasMatch(source, 'cat café')).toThrow(message);
});

describe.each(Object.entries(PHRASE_LISTS))('phrase list %s', (language, { classes, ...sourcesByRule }) => {
  test('has the same rules as the English list', () => {
    expect(Object.keys(PHRASE_LISTS[language])).toEqual(Object.keys(PHRASE_LISTS.en));
  });

  // Terms are parsed on first use, so without this test a typo would throw on a user's text.
  test('has only valid terms', () => {
    const compilePattern = createPatternCompiler({ ...SHARED_CLASSES, ...classes });
    const terms = [
      ...Object.values(sourcesByRule).flat(),
      ...Object.values({ ...SHARED_CLASSES, ...classes }),
    ]
      .map(compilePattern)
      .flatMap(({ excludedPrefix, firstTerm, getSteps }) => [
        excludedPrefix,
        firstTerm,
        ...getSteps().map(({ term }) => term),
      ])
      .filter(Boolean);

    expect(() => terms.flatMap((term) => term.parse().alternatives).forEach(expandFully)).not.toThrow();
  });
});
