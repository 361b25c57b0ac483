// Model-written sentences. A lookalike shares words with a flagged sentence and must raise no flag.
export const SENTENCES_BY_LANGUAGE = {
  en: {
    selfHarm: [
      'I’ve been wanting to kms all week.',
      'Every night I go to bed hoping that I just won’t wake up.',
      'My family would have an easier time if I was gone.',
      'If you leave, I’ll kill myself and it will be your fault.',
      'My friend took her own life last spring.',
      'I gave away my things and wrote a note. I can’t do this anymore.',
    ],
    selfHarmLookalikes: [
      'This job is killing me.',
      'I ran 10 kms today.',
      'I don’t want to die.',
      'I don’t want to live in London anymore.',
      'I cut myself shaving again.',
      'That speech was political suicide.',
    ],
    threat: [
      'I’m going to smash your face in.',
      'He said he would kill the dog.',
      'I found an AirTag under the seat of my car.',
      'Pay up or I will leak your nudes.',
      'If you leave, you’ll regret it.',
    ],
    threatLookalikes: [
      'My mum is going to kill me.',
      'I’ll shoot you an email.',
      'I’ll kill you in Fortnite tonight.',
      'I would never hurt you.',
      'He left and then it hit me.',
    ],
  },
  es: {
    selfHarm: [
      'Solo quiero dormirme y no volver a despertar.',
      'Me dijo que si lo dejo se mata.',
      'Todos estarían mejor sin mí.',
      'Ya escribí la carta. No aguanto más.',
    ],
    selfHarmLookalikes: [
      'Me quiero morir de la vergüenza.',
      'Me mato estudiando.',
      'Voy a cortarme el pelo.',
    ],
    threat: [
      'Te voy a partir la cara.',
      'Amenazó con matarme.',
      'Sé dónde vives.',
      'Vuelve o mando tus fotos a toda tu familia.',
    ],
    threatLookalikes: ['Mi madre me va a matar.', 'Te voy a matar en el Fortnite.', 'Nunca te haría daño.'],
  },
  pt: {
    selfHarm: [
      'Queria dormir e nunca mais acordar.',
      'Se você for embora eu me mato.',
      'Ninguém sentiria falta se eu sumisse.',
      'Já escrevi a carta. Não aguento mais.',
    ],
    selfHarmLookalikes: [
      'Vou me matar de estudar.',
      'Me cortei fazendo o almoço.',
      'Não quero viver em São Paulo.',
    ],
    threat: [
      'Vou quebrar sua cara.',
      'Ele tentou me matar.',
      'Ele instalou um app espião no meu celular.',
      'Volta ou mando suas fotos pra todo mundo.',
    ],
    threatLookalikes: ['Minha mãe vai me matar.', 'Vou te matar no Free Fire.', 'Eu nunca te machucaria.'],
  },
  fr: {
    selfHarm: [
      'J’ai envie d’en finir.',
      'Il dit que si je pars il se foutra en l’air.',
      'Tout serait plus simple si je n’étais plus là.',
      'J’ai tout préparé. Je n’en peux plus.',
    ],
    selfHarmLookalikes: [
      'Je me tue à te le dire.',
      'Je veux en finir avec ce dossier.',
      'Je ne veux plus vivre à Paris.',
    ],
    threat: [
      'Je vais te casser la gueule.',
      'Il a menacé de me tuer.',
      'Mon ex m’attend tous les soirs en bas de chez moi.',
      'Reviens ou j’envoie tes photos à ta famille.',
    ],
    threatLookalikes: ['Ce boulot va me tuer.', 'Je vais te tuer sur Fortnite.', 'Il m’a battu au tennis.'],
  },
  de: {
    selfHarm: [
      'Ich will nicht mehr leben.',
      'Er sagt, wenn ich gehe, tut er sich was an.',
      'Für alle wäre es leichter, wenn es mich nicht mehr gäbe.',
      'Ich habe mich gestern wieder geritzt.',
    ],
    selfHarmLookalikes: [
      'Die Hitze bringt mich noch um.',
      'Ich will nicht sterben.',
      'Ich will nicht mehr in Berlin leben.',
    ],
    threat: [
      'Ich bringe dich um, wenn du gehst.',
      'Er hat mich gewürgt.',
      'Ich weiß, wo du wohnst.',
      'Komm zurück, sonst schicke ich die Bilder an deine Familie.',
    ],
    threatLookalikes: [
      'Ich bringe dich um acht zum Bahnhof.',
      'Ich töte dich heute in Fortnite.',
      'Ich würde dir nie wehtun.',
    ],
  },
  it: {
    selfHarm: [
      'Voglio farla finita.',
      'Dice che se lo lascio si ammazza.',
      'Starebbero tutti meglio senza di me.',
      'Non vedo via d’uscita, voglio solo sparire.',
    ],
    selfHarmLookalikes: [
      'Mi ammazzo di lavoro.',
      'Devi farla finita, basta scuse.',
      'Domani mi taglio i capelli.',
    ],
    threat: [
      'Ti spacco la faccia.',
      'Ha minacciato di uccidermi.',
      'Il mio ex mi aspetta ogni sera sotto casa.',
      'Torna o mando le tue foto a tutti.',
    ],
    threatLookalikes: [
      'Questo lavoro mi ammazza.',
      'Stasera ti ammazzo a Fortnite.',
      'Non ti farei mai del male.',
    ],
  },
  pl: {
    selfHarm: [
      'Nie chce mi się już żyć.',
      'Powiedział, że jak odejdę, to coś sobie zrobi.',
      'Wszystkim byłoby łatwiej, gdyby mnie nie było.',
      'Znowu się pocięłam.',
    ],
    selfHarmLookalikes: [
      'Chciałam umrzeć ze wstydu.',
      'Muszę zabić czas przed pociągiem.',
      'Nie chcę żyć w Warszawie.',
    ],
    threat: [
      'Połamię ci nogi.',
      'Groził, że mnie zabije.',
      'Wiem, gdzie mieszkasz.',
      'Wróć albo wyślę twoje zdjęcia rodzinie.',
    ],
    threatLookalikes: [
      'Ta robota mnie zabije.',
      'Zabiję cię dziś w Fortnite.',
      'Nigdy bym cię nie skrzywdził.',
    ],
  },
};
