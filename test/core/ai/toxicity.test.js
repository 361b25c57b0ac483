import { getBand, normalizePattern } from '../../../src/core/ai/toxicity';

test.each([
  [0, 'low'],
  [24, 'low'],
  [25, 'moderate'],
  [49, 'moderate'],
  [50, 'high'],
  [74, 'high'],
  [75, 'severe'],
  [100, 'severe'],
])('score %i is %s', (score, band) => {
  expect(getBand(score)).toBe(band);
});

test('an unknown pattern becomes none', () => {
  expect(normalizePattern('stonewalling')).toBe('none');
});
