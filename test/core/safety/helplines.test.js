import { getHelplines, HELPLINE_REGION_CODES } from '../../../src/core/safety/helplines';
import helplinesByRegion from '../../../src/core/safety/helplinesByRegion.json';
import { PHRASE_LISTS } from '../../../src/core/safety/phrases';

test('returns a dialable number and note keys for each line', () => {
  expect(getHelplines('IT').lines[0]).toEqual({
    name: 'Telefono Amico Italia',
    number: '02 2327 2327',
    dialNumber: '0223272327',
    kind: 'crisis',
    noteKeys: ['helplines.notes.tenToMidnight'],
  });
});

test.each(['JP', 'constructor', null, undefined])('returns null for region %s', (regionCode) => {
  expect(getHelplines(regionCode)).toBeNull();
});

test.each(HELPLINE_REGION_CODES)('%s has an emergency number and a crisis line', (regionCode) => {
  const { emergencyNumber, lines } = getHelplines(regionCode);

  expect(emergencyNumber).toMatch(/^\d{3}$/);
  expect(lines.map(({ kind }) => kind)).toContain('crisis');
});

test('every line names its source', () => {
  const lines = Object.values(helplinesByRegion).flatMap((region) => region.lines);

  expect(lines.filter(({ source }) => !/^https?:\/\//.test(source))).toEqual([]);
});

test.each(Object.keys(PHRASE_LISTS))('%s translates every region and note', (language) => {
  const helplines = require(`../../../src/locales/${language}/helplines.json`);
  const keys = HELPLINE_REGION_CODES.flatMap((regionCode) => [
    `helplines.regions.${regionCode}`,
    ...getHelplines(regionCode).lines.flatMap(({ noteKeys }) => noteKeys),
  ]);

  for (const key of keys) expect({ helplines }).toHaveProperty(key, expect.any(String));
});
