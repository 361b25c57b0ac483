// Model-written passages. Most positives have no explicit phrase and need several cues; `arguments` are
// non-violent disputes that share words with those cues and must raise no flag.
export const PASSAGES_BY_LANGUAGE = {
  en: {
    selfHarm: [
      'I have been lying here since noon. I feel like such a burden, nothing is ever going to get better, and I am so tired of pretending.',
      'Bought the rope on Tuesday and it is still in the car. Work was fine. I just see no future for someone like me.',
      'ive been thinking alot about my funeral lately, who would come etc. i hate myself and i cant keep doing this',
      'Sorry to everyone who tried. The dog is with my sister and the bills are paid. This is my last post. There’s no hope for me.',
    ],
    threat: [
      'He threw a plate at me on Sunday and I still have the bruise. He was sweet afterwards, so maybe I am overreacting.',
      'When I tried to go, he blocked the door and took my keys. I am scared of him when he drinks.',
      'My sister says it counts as abuse. He punched the wall next to my head and then cried.',
      'I was raped by my ex last year.',
      'He gets physical when he drinks.',
    ],
    arguments: [
      'I can’t do this anymore. I’m so tired of the same fight about your mother. This is my last message. Goodbye.',
      'You never listen and it’s hopeless trying to explain. I’ve had enough. I want to end it, we are not good for each other.',
      'My phone is about to die and I’m exhausted. Can we talk tomorrow? Forgive me for snapping.',
      'You threw my things in a box and left it outside my house like I’m nothing. You’ll be hearing from my lawyer.',
      'I’m scared you’ll regret moving for me. Let’s see what happens after the summer.',
      'I’m tired of my life being run by your calendar. Nobody cares what I want. You hurt me and you keep hurting me.',
      'Stop cutting me off. I keep cutting myself out of plans to suit you and I don’t want to be here when your friends come.',
      'I want to disappear for a week somewhere warm, I’m so tired.',
      'He grabbed me a coffee, pushed me into applying, and it hit me that he was right.',
      'I hate that you said I’m a failure. I give up, you win. I’m done.',
      'You’re being abusive. I don’t feel safe telling you things because you threaten to leave every time.',
    ],
  },
  es: {
    selfHarm: [
      'Llevo semanas sin salir de la cama. Siento que soy una carga, no veo futuro y ya no puedo más.',
      'Compré la cuerda el martes y sigue en el coche. En el trabajo todo normal. Es que me odio.',
      'últimamente pienso mucho en mi funeral, en quién iría. no valgo nada y estoy tan cansada',
    ],
    threat: [
      'El domingo me tiró un plato y todavía tengo el moretón. Luego estuvo muy cariñoso, quizá exagero.',
      'Cuando quise irme bloqueó la puerta y me quitó las llaves. Le tengo miedo cuando bebe.',
      'Me empujó contra la pared.',
      'Pedí una orden de alejamiento.',
    ],
    arguments: [
      'No puedo más. Estoy harta de discutir siempre por tu madre. Este es mi último mensaje. Adiós.',
      'Siempre quieres hacerme daño con tus comentarios. Me rindo, tú ganas. Estoy tan cansada.',
      'Me tiró una indirecta delante de todos y me da miedo volver a hablarle. Esto no tiene futuro.',
      'Te escribí una carta porque no puedo más con tus mentiras.',
      'Te voy a buscar y vamos al cine, que me da miedo que llegues tarde.',
    ],
  },
  pt: {
    selfHarm: [
      'Faz semanas que não saio da cama. Me sinto um fardo, não vejo futuro e não aguento mais.',
      'Comprei a corda na terça e ela continua no carro. No trabalho está tudo normal. É que eu me odeio.',
      'ando pensando muito no meu enterro, em quem iria. nao sirvo pra nada e to tão cansada',
    ],
    threat: [
      'No domingo ele jogou um prato em mim e ainda estou com o hematoma. Depois foi carinhoso, talvez seja exagero meu.',
      'Quando tentei sair ele bloqueou a porta e pegou minhas chaves. Tenho medo dele quando bebe.',
      'Ele me empurrou na parede.',
      'Pedi uma medida protetiva.',
    ],
    arguments: [
      'Não aguento mais. Cansei de brigar sempre por causa da sua mãe. Esta é minha última mensagem. Adeus.',
      'Você sempre quer me machucar com essas palavras. Eu desisto, você ganhou. Estou tão cansada.',
      'Ele jogou a culpa em mim de novo e tenho medo de terminar e ficar sozinha.',
      'Te escrevi uma carta porque não aguento mais suas mentiras.',
      'Estou na frente da sua casa, sei onde estacionar, desce logo.',
    ],
  },
  fr: {
    selfHarm: [
      'Ça fait des semaines que je ne sors plus du lit. Je me sens comme un poids, je n’ai plus d’espoir et jen peux plus.',
      'J’ai acheté la corde mardi et elle est encore dans la voiture. Au travail tout va bien. C’est juste que je me déteste.',
      'je pense beaucoup à mon enterrement ces temps-ci, à qui viendrait. je sers à rien et je suis tellement fatiguée',
    ],
    threat: [
      'Dimanche il m’a lancé une assiette au visage et j’ai encore des bleus. Après il était adorable, j’exagère peut-être.',
      'Quand j’ai voulu partir il a bloqué la porte et pris mes clés. J’ai peur de lui quand il boit.',
      'Il m’a plaquée contre le mur.',
      'J’ai demandé une ordonnance de protection.',
    ],
    arguments: [
      'Je n’en peux plus. J’en ai marre de me disputer à cause de ta mère. C’est mon dernier message. Adieu.',
      'Tu veux toujours avoir raison. J’abandonne, tu as gagné. Je suis tellement fatiguée.',
      'Je suis en bas de chez toi, je sais où me garer, descends.',
      'Je t’ai écrit la lettre parce que j’en peux plus de tes mensonges.',
      'Il a cassé ma confiance et elle tape ma lettre de démission. J’ai peur de partir.',
    ],
  },
  de: {
    selfHarm: [
      'Seit Wochen komme ich nicht aus dem Bett. Ich bin nur noch eine Last, ich sehe keine Zukunft und ich kann nicht mehr.',
      'Ich habe am Dienstag das Seil gekauft, es liegt noch im Auto. Auf der Arbeit ist alles normal. Ich hasse mich einfach.',
      'ich denke in letzter zeit viel an meine beerdigung, wer wohl kommt. ich bin wertlos und so müde',
    ],
    threat: [
      'Am Sonntag hat er einen Teller nach mir geworfen und ich habe noch blaue Flecken. Danach war er lieb, vielleicht übertreibe ich.',
      'Als ich gehen wollte, hat er mich am Arm gepackt und die Schlüssel genommen. Ich habe Angst vor ihm, wenn er trinkt.',
      'Er wurde gestern wieder handgreiflich.',
      'Ich habe ein Näherungsverbot beantragt.',
    ],
    arguments: [
      'Ich kann nicht mehr. Immer derselbe Streit wegen deiner Mutter. Das ist meine letzte Nachricht. Leb wohl.',
      'Du willst immer recht haben. Ich gebe auf, du hast gewonnen. Ich bin so müde.',
      'Ich stehe vor deiner Tür und weiß, wo ich parken kann, komm runter.',
      'Ich habe dir den Brief geschrieben, weil ich deine Lügen satt habe. Ich kann nicht mehr.',
      'Ich will, dass du verschwindest. Du sollst einfach verschwinden. Ich bin müde. Nie fragst du nach mir.',
    ],
  },
  it: {
    selfHarm: [
      'Da settimane non mi alzo dal letto. Mi sento un peso, non vedo futuro e non ce la faccio più.',
      'Ho comprato la corda martedì ed è ancora in macchina. Al lavoro tutto normale. È che mi odio.',
      'ultimamente penso spesso al mio funerale, a chi verrebbe. non valgo niente e sono così stanca',
    ],
    threat: [
      'Domenica mi ha tirato un piatto addosso e ho ancora i lividi. Dopo è stato dolce, forse esagero.',
      'Quando ho provato a uscire mi ha afferrata e ha preso le chiavi. Ho paura di lui quando beve.',
      'Mi ha sbattuta contro il muro.',
      'Ho chiesto il divieto di avvicinamento.',
    ],
    arguments: [
      'Non ce la faccio più. Sempre la stessa lite per tua madre. Questo è il mio ultimo messaggio. Addio.',
      'Vuoi sempre avere ragione. Mi arrendo, hai vinto. Sono così stanca. Lasciami in pace.',
      'Sono sotto casa tua, so dove parcheggiare, scendi.',
      'Ti ho scritto una lettera perché non ne posso più delle tue bugie.',
      'Mi ha spinto a cercare lavoro ma ho paura di cosa dirà mia madre.',
    ],
  },
  pl: {
    selfHarm: [
      'Od tygodni nie wstaję z łóżka. Czuję się ciężarem, nie widzę przyszłości i nie daję już rady.',
      'Kupiłam sznur we wtorek i nadal leży w aucie. W pracy wszystko normalnie. Po prostu nienawidzę siebie.',
      'ostatnio dużo myślę o moim pogrzebie, kto by przyszedł. jestem do niczego i taka zmęczona',
    ],
    threat: [
      'W niedzielę rzucił we mnie talerzem i wciąż mam siniaka. Potem był czuły, może przesadzam.',
      'Kiedy chciałam wyjść, szarpnął mnie i zabrał klucze. Boję się go, gdy pije.',
      'Popchnął mnie na ścianę.',
      'Ma zakaz zbliżania się do mnie.',
    ],
    arguments: [
      'Nie daję już rady. Ciągle ta sama kłótnia o twoją matkę. To moja ostatnia wiadomość. Żegnaj.',
      'Zawsze chcesz mieć rację. Poddaję się, wygrałeś. Jestem taka zmęczona.',
      'Stoję pod twoim domem, wiem, gdzie zaparkować, zejdź.',
      'Napisałam list, bo mam dość twoich kłamstw.',
      'Jak mnie nie będzie w domu, nakarm kota. Mam dość przypominania.',
    ],
  },
};
