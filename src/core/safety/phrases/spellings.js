/**
 * Misspellings, chat abbreviations and elisions typed without an apostrophe, model-written. Each key is the
 * spelling that patterns use; its value lists the single words that are replaced by it. Replacement
 * applies to every text, so a listed word must not mean something else in a pattern of another language.
 */
export const VARIANTS_BY_SPELLING = {
  // English
  suicide: 'sucide suicde suiside suecide suacide suicied sucicide siucide suiced',
  suicidal: 'sucidal suicdal suisidal suicidle suacidal suicial sucicidal',
  myself: 'myslef mysef myseld mysel myselfe',
  wanna: 'wana wnna',
  gonna: 'gona gunna',
  anymore: 'anymor anymoe anymroe',
  goodbye: 'goodby gudbye',
  tired: 'tierd',
  threatened: 'threatend threatned',
  'no one': 'noone',
  // Spanish
  quiero: 'kiero qiero qero',
  que: 'q ke',
  suicidio: 'suisidio sucidio',
  suicidarme: 'suisidarme sucidarme',
  // Portuguese
  nao: 'naum',
  quero: 'qro kero',
  ninguem: 'ngm',
  // French
  'j ai': 'jai',
  'j en': 'jen',
  'j etais': 'jetais',
  'j aimerais': 'jaimerais jaimerai',
  'j espere': 'jespere',
  'je veux': 'jveux jveu',
  'je vais': 'jvais',
  'je suis': 'jsuis chui chuis',
  'je peux': 'jpeux',
  'je sais': 'jsais',
  'je me': 'jme',
  'je te': 'jte',
  'qu il': 'quil',
  'l air': 'lair',
  mourir: 'mourrir',
  // German
  'nicht mehr': 'nichtmehr nimmer',
  'gar nicht': 'garnicht',
  suizid: 'suezid suitzid',
  selbstmord: 'selbsmord',
  // Italian
  non: 'nn',
  'd uscita': 'duscita',
  'l ho': 'lho',
  // Polish
  'nie chce': 'niechce',
  'nie mam': 'niemam',
  'nie moge': 'niemoge',
  'beze mnie': 'bezemnie',
  umrzec: 'umzec',
  zyc: 'rzyc',
};

/** Intensifiers that people insert anywhere ("I want it to fucking end"). They are removed before matching. */
export const INTENSIFIERS = [
  'fucking fuckin fking fcking goddamn freaking honestly genuinely actually truly kinda',
  'realmente simplemente literalmente sinceramente simplesmente',
  'vraiment franchement simplement',
  'einfach wirklich echt verdammt',
  'veramente semplicemente',
  'naprawde kurwa',
].flatMap((words) => words.split(' '));
