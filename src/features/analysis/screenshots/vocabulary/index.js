/**
 * Interface text of messaging apps, in the form that `normalizeText` returns. All languages apply at
 * once, because the language of a screenshot is unknown.
 *
 * Space-separated words: `dateWords`, `statusWords`, `timePrepositions`, `shortReplies`.
 * Regular expression sources: `presence` (header subtitle), `placeholders` (composer), `notices`.
 */
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import pl from './pl';
import pt from './pt';

const getEntries = (category) => [en, es, pt, fr, de, it, pl].flatMap((language) => language[category]);
const createWordSet = (...categories) => new Set(categories.flatMap(getEntries).join(' ').split(' '));
const joinAlternatives = (category) => `(?:${getEntries(category).join('|')})`;

export const METADATA_WORDS = createWordSet('dateWords', 'statusWords');
export const TIME_PREPOSITIONS = createWordSet('timePrepositions');
export const SHORT_REPLIES = createWordSet('shortReplies');
export const PRESENCE_PATTERN = new RegExp(`^${joinAlternatives('presence')}$`);
// OCR reads the icons beside the placeholder as stray characters.
export const PLACEHOLDER_PATTERN = new RegExp(`^(?:\\w )?${joinAlternatives('placeholders')}(?: \\w){0,3}$`);
export const NOTICE_PATTERN = new RegExp(joinAlternatives('notices'));
