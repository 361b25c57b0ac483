/**
 * Text that WhatsApp writes under a participant's name, as case-insensitive regular expression sources.
 * - `notices` match a whole line: media placeholders, deleted messages, calls and the encryption notice.
 * - `markers` match the start of a tag in angle brackets, such as "<Media omitted>".
 * - `attachmentLabels` follow a file name in parentheses.
 */
export const NOTICE_PHRASES = {
  en: {
    notices: [
      '(?:image|video|video note|audio|sticker|gif|document|contact card) omitted',
      '(?:this message was deleted|you deleted this message)',
      'missed (?:group )?(?:voice|video) call',
      'waiting for this message(?:\\. this may take a while)?',
      'messages (?:and calls|to this (?:chat|group)).{0,40} end-to-end encrypt.*',
    ],
    markers: [
      '(?:media|(?:view once )?(?:video|voice) (?:note|message)) omitted',
      'attached:',
      'this message was edited',
    ],
    attachmentLabels: ['file attached'],
  },
  es: {
    notices: [
      '(?:imagen|v[ií]deo|audio|sticker|gif|documento|tarjeta de contacto) omitid[oa]',
      '(?:se eliminó este mensaje|eliminaste este mensaje|este mensaje fue eliminado)',
      '(?:llamada(?: de voz)?|videollamada) perdida',
      'los mensajes y las llamadas están cifrados de extremo a extremo.*',
    ],
    markers: ['multimedia omitido', 'archivo omitido', 'adjunto:', 'se editó este mensaje'],
    attachmentLabels: ['archivo adjunto'],
  },
  pt: {
    notices: [
      '(?:imagem|vídeo|áudio|figurinha|gif|documento|cartão do contato) (?:ocultad|omitid)[oa]',
      '(?:mensagem apagada|es[st]a mensagem foi apagada|você apagou es[st]a mensagem)',
      '(?:chamada|ligação) de (?:voz|vídeo) perdida',
      'as mensagens e (?:as )?(?:chamadas|ligações) são protegidas com a criptografia.*',
    ],
    markers: ['mídia oculta', 'arquivo de mídia oculto', 'anexado:', 'mensagem editada'],
    attachmentLabels: ['arquivo anexado'],
  },
  fr: {
    notices: [
      '(?:image|vidéo|audio|sticker|autocollant|gif|document|fiche contact) (?:absente?|omise?|retirée?|manquante?)',
      '(?:ce message a été supprimé|vous avez supprimé ce message)',
      'appel (?:vocal|vidéo) manqué',
      'les messages et les appels sont chiffrés de bout en bout.*',
    ],
    markers: ['médias? omis', 'fichier omis', 'pièce jointe ?:', 'ce message a été modifié'],
    attachmentLabels: ['fichier joint'],
  },
  de: {
    notices: [
      '(?:bild|video|audio|sticker|gif|dokument|kontaktkarte) (?:weggelassen|ausgelassen)',
      '(?:diese nachricht wurde gelöscht|du hast diese nachricht gelöscht)',
      'verpasster (?:sprach|video)anruf',
      'nachrichten und anrufe sind ende-zu-ende-verschlüsselt.*',
    ],
    markers: ['medien (?:ausgeschlossen|weggelassen)', 'anhang:', 'diese nachricht wurde bearbeitet'],
    attachmentLabels: ['datei angehängt'],
  },
  it: {
    notices: [
      '(?:immagine|video|audio|sticker|gif|documento|scheda contatto) (?:omess[oa]|esclus[oa]|non inclus[oa])',
      '(?:questo messaggio è stato eliminato|hai eliminato questo messaggio)',
      '(?:chiamata vocale|videochiamata) persa',
      'i messaggi e le chiamate sono crittografati end-to-end.*',
    ],
    markers: ['media omess[io]', 'allegato:', 'questo messaggio è stato modificato'],
    attachmentLabels: ['file allegato'],
  },
  pl: {
    notices: [
      '(?:obraz(?:ek)?|zdjęcie|wideo|film|audio|dźwięk|naklejka|gif|dokument|wizytówka) pominięt[yaeo]',
      '(?:ta wiadomość została usunięta|usun(?:ąłeś|ęłaś|ąłeś\\(-ęłaś\\)|ięto) tę wiadomość)',
      'nieodebrane połączenie (?:głosowe|wideo)',
      'wiadomości (?:i|oraz) połączenia są (?:w pełni )?(?:za)?szyfrowane.*',
    ],
    markers: [
      'pominięto (?:multi)?media',
      'załącz(?:ony|ono|nik):',
      'ta wiadomość została (?:z?edytowana|zmieniona)',
    ],
    attachmentLabels: ['załączony plik', 'plik załączony'],
  },
};
