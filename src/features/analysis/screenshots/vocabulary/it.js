export default {
  dateWords: [
    'oggi ieri lunedi martedi mercoledi giovedi venerdi sabato domenica gio gennaio febbraio marzo',
    'aprile maggio giugno luglio agosto settembre ottobre novembre dicembre gen mag giu lug ott',
  ],
  statusWords: ['letto consegnato visualizzato inviato modificato inoltrato ora adesso fa minuto minuti ore'],
  timePrepositions: ['alle le dalle ore entro verso'],
  shortReplies: ['si no eh ciao senti scusa grazie bene'],
  presence: [
    'ultimo accesso.*',
    'attiv[oa] (?:a )?(?:ora|\\d.*)',
    'sta scrivendo',
    '\\d+ (?:membri|partecipanti).*',
  ],
  placeholders: [
    'messaggio(?: di testo| di signal| rcs)?(?: sms)?',
    '(?:scrivi|componi|invia|digita) (?:un )?messaggio',
  ],
  notices: [
    'end to end',
    'ha (?:abbandonato|lasciato|creato) il gruppo',
    'ti ha aggiunto',
    'messaggi effimeri',
    'codice di sicurezza',
    'chiamata.* persa',
  ],
};
