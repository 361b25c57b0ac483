export default {
  dateWords: [
    'heute gestern montag dienstag mittwoch donnerstag freitag samstag sonntag januar februar marz',
    'april mai juni juli august september oktober november dezember okt dez',
  ],
  statusWords: [
    'gelesen zugestellt gesehen gesendet bearbeitet weitergeleitet jetzt gerade vor minute minuten std',
    'stunde stunden uhr',
  ],
  timePrepositions: ['um bis ab gegen vor nach seit'],
  shortReplies: ['ja ne jo na nein doch hallo danke bitte gut'],
  presence: [
    'zul(?:etzt)? (?:online|gesehen).*',
    '(?:jetzt|gerade|vor .*) aktiv',
    'schreibt',
    '\\d+ (?:mitglieder|teilnehmer).*',
  ],
  placeholders: [
    '(?:text|signal |rcs |sms )?nachricht(?: schreiben| senden| eingeben| sms)?',
    'schreibe? eine nachricht',
  ],
  notices: [
    'ende zu ende',
    'gruppe (?:verlassen|beigetreten|erstellt)',
    'dich hinzugefugt',
    'selbstloschende nachrichten',
    'sicherheitsnummer',
    'verpasster \\w*anruf',
  ],
};
