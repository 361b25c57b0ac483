import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import pl from './pl';
import pt from './pt';

export const PHRASE_LISTS = { en, es, pt, fr, de, it, pl };

/** Word classes that are spelled alike in every language. */
export const SHARED_CLASSES = {
  gameTitle:
    'fortnite|minecraft|warzone|valorant|fifa|mario_kart|call_of_duty|among_us|gta|roblox|paintball|laser_tag|respawn*|xbox|playstation|tennis|monopoly',
};
