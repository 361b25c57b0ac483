const PATTERNS = ['manipulation', 'guilt_tripping', 'passive_aggression', 'gaslighting'];
export const BANDS = ['low', 'moderate', 'high', 'severe'];

/** 0–24 is low, 25–49 moderate, 50–74 high and 75–100 severe. */
export function getBand(score) {
  return BANDS[Math.min(Math.floor(score / 25), BANDS.length - 1)];
}

export function normalizePattern(pattern) {
  return PATTERNS.includes(pattern) ? pattern : 'none';
}
