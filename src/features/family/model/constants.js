/** Generation 1 is the user's own, and 4 the earliest. */
export const GENERATIONS = [1, 2, 3, 4];
export const MAX_GENERATION = GENERATIONS.length;
export const MAX_FIGURE_COUNT = 60;
export const TITLE_MAX_LENGTH = 40;
/** A snapshot copies every figure, so these limits keep one of 60 figures under 90 KB. */
export const FIGURE_MAX_LENGTHS = { name: 40, role: 40, note: 160 };
/** Sync refuses a record over 128 KiB. The remainder is for its id, dates and encryption overhead. */
export const MAX_SNAPSHOT_BYTE_COUNT = 127 * 1024;

export const LEVELS = ['individual', 'transgenerational', 'greater'];
export const ORDERS = ['belonging', 'hierarchy', 'balance'];
export const RATINGS = [1, 2, 3, 4, 5];
