import { countCharacters, createPreview, normalizeForSearch } from '../../../src/core/utilities/text';

test('an emoji counts as one character', () => {
  expect(countCharacters('a😀')).toBe(2);
});

test('a preview never splits an emoji', () => {
  expect(createPreview('😀😀😀😀', 3)).toBe('😀😀…');
});

test('search ignores case, accents and apostrophe style', () => {
  expect(normalizeForSearch('Miałaś  RACJĘ, l’été')).toBe("mialas racje, l'ete");
});
