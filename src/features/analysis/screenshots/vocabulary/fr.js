export default {
  dateWords: [
    'aujourd hui hier lundi mardi mercredi jeudi vendredi samedi dimanche lun mer jeu ven sam dim',
    'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre janv fevr avr',
    'juil',
  ],
  statusWords: ['lu distribue remis vu envoye modifie transfere maintenant minute minutes heure heures'],
  timePrepositions: ['a vers avant apres de pour depuis'],
  shortReplies: ['ah si ca oui non salut ecoute pardon merci bon'],
  presence: [
    'en ligne(?: il y a.*| hier.*| aujourd.*)?',
    'vu (?:aujourd|hier|a |le ).*',
    'ecrit',
    '\\d+ (?:membres|participants).*',
  ],
  placeholders: [
    'message (?:texte|signal|rcs)(?: sms)?',
    '(?:ecrivez|ecrire|tapez|taper|envoyer|entrez|votre) (?:un |votre )?message',
  ],
  notices: [
    'bout en bout',
    'a (?:quitte|rejoint|cree) le groupe',
    'vous a ajoute',
    'messages ephemeres',
    'code de securite',
    'appel.* manque',
  ],
};
