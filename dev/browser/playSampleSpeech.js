const WORD_INTERVAL_MS = 220;

const SAMPLE_PHRASES = {
  en: 'We argued again last night and I keep wondering if it was my fault',
  es: 'Anoche volvimos a discutir y no dejo de pensar si fue culpa mía',
  pt: 'A gente brigou de novo ontem e fico pensando se a culpa foi minha',
  fr: 'On s’est encore disputés hier soir et je me demande si c’est ma faute',
  de: 'Wir haben gestern wieder gestritten und ich frage mich, ob es meine Schuld war',
  it: 'Ieri sera abbiamo litigato di nuovo e continuo a chiedermi se è colpa mia',
  pl: 'Wczoraj znowu się pokłóciliśmy i ciągle myślę, czy to moja wina',
};

/** Dictates a sample phrase word by word into the session that `recognition` has just started. */
export function playSampleSpeech(recognition) {
  const sessionCount = recognition.startedLanguages.length;
  const words = SAMPLE_PHRASES[recognition.startedLanguages.at(-1)].split(' ');
  let wordCount = 0;

  const timer = setInterval(() => {
    if (!recognition.isListening || recognition.startedLanguages.length !== sessionCount) {
      clearInterval(timer);
    } else if (wordCount < words.length) {
      wordCount += 1;
      recognition.emitVolume(0.3 + Math.random() * 0.6);
      recognition.emitTranscript(words.slice(0, wordCount).join(' '));
    } else {
      recognition.emitVolume(0);
    }
  }, WORD_INTERVAL_MS);
}
