import helplinesByRegion from './helplinesByRegion.json';

/** ISO 3166-1 alpha-2 codes. The i18next key of a region's name is `helplines.regions.<code>`. */
export const HELPLINE_REGION_CODES = Object.keys(helplinesByRegion);

/**
 * Returns `{emergencyNumber, lines: [{name, number, dialNumber, kind, noteKeys}]}`, or null when
 * `regionCode` is not in HELPLINE_REGION_CODES. `kind` is 'crisis' or 'abuse'; `noteKeys` are i18next keys.
 */
export function getHelplines(regionCode) {
  if (!HELPLINE_REGION_CODES.includes(regionCode)) return null;
  const { emergencyNumber, lines } = helplinesByRegion[regionCode];
  return {
    emergencyNumber,
    lines: lines.map(({ name, number, kind, notes }) => ({
      name,
      number,
      dialNumber: number.replace(/\D/g, ''),
      kind,
      noteKeys: notes.map((note) => `helplines.notes.${note}`),
    })),
  };
}
