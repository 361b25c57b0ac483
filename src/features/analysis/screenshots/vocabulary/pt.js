export default {
  dateWords: [
    'hoje ontem segunda terca quarta quinta sexta feira sabado domingo seg ter qua qui sex janeiro',
    'fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro fev set out dez',
  ],
  statusWords: [
    'lida lido entregue visto visualizada enviada enviado editada encaminhada agora ha minuto minutos',
    'hora horas',
  ],
  timePrepositions: ['as de ate pelas umas das'],
  shortReplies: ['oi ta ne e sim nao ola olha desculpa'],
  presence: [
    'online(?: agora| ha.*)?',
    'visto por ultimo.*',
    'digitando',
    '\\d+ (?:membros|participantes).*',
  ],
  placeholders: [
    'mensagem(?: de texto| do signal| rcs)?(?: sms)?',
    '(?:digite|escreva|envie|enviar) (?:uma )?mensagem',
  ],
  notices: [
    'ponta a ponta',
    '(?:saiu do|entrou no|criou o) grupo',
    'adicionou voce',
    'mensagens temporarias',
    'codigo de seguranca',
    '(?:chamada|ligacao).* perdida',
  ],
};
