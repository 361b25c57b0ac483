/** The theme colour of each pattern. A band's colour has the band's own name. */
export const PATTERN_COLORS = {
  manipulation: 'severe',
  guilt_tripping: 'high',
  passive_aggression: 'cyan',
  gaslighting: 'violet',
  none: 'primary',
};
