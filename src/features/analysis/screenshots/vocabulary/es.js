export default {
  dateWords: [
    'hoy ayer lunes martes miercoles jueves viernes sabado domingo lun mar mie jue vie sab dom enero',
    'febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre ene abr ago dic',
  ],
  statusWords: ['leido entregado visto enviado editado reenviado ahora hace minuto minutos hora horas'],
  timePrepositions: ['a la las de hasta desde'],
  shortReplies: ['si no ya va eh vale hola mira oye bueno perdon gracias'],
  presence: [
    'en linea',
    'activ[oa] (?:a )?(?:ahora|hace.*)',
    'ult(?:ima)? vez.*',
    'escribiendo',
    '\\d+ (?:miembros|participantes).*',
  ],
  placeholders: [
    'mensaje(?: de texto| de signal| rcs)?(?: sms)?',
    '(?:escribe|escribir|envia|enviar) (?:un )?mensaje',
  ],
  notices: [
    'extremo a extremo',
    '(?:salio del|se unio al|creo el) grupo',
    'te anadio',
    'mensajes temporales',
    'codigo de seguridad',
    'llamada perdida',
  ],
};
