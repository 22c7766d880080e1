export default {
  key: 'Ctrl+Intro guarda',
  offline: 'No se puede guardar sin conexión. Lo que escribiste se conserva.',
  stale: 'Algo cambió mientras este formulario estaba abierto',
  otherCurrency: 'La moneda de la empresa es ahora {{currency}}',
  check: 'Tus cambios se conservan, aún sin guardar. Revisa y vuelve a intentarlo.',
  bothChanged: 'Los dos cambiaron: {{label}}',
  choose_one: 'Falta {{count}} elección para guardar. Para conservar ambos, edita antes el tuyo.',
  choose_other:
    'Faltan {{count}} elecciones para guardar. Para conservar ambos, edita antes el tuyo.',
  use: {
    theirs: 'Usar el suyo',
    mine: 'Dejar el mío',
  },
  isListed: 'En la lista',
  on: 'sí',
  off: 'no',
  lastTry: {
    unknown:
      'No hay conexión con el servidor, así que puede que se haya guardado. Vuelve a intentarlo cuando tengas conexión.',
    arrived:
      'Un intento anterior sí llegó al servidor. Envíalo otra vez para terminar: nada se duplica.',
  },
  leave: {
    title: '¿Salir de este formulario?',
    confirm: 'Salir',
    unknown:
      'Puede que se haya guardado: el servidor no ha respondido. Compruébalo antes de volver a escribirlo.',
    arrived: 'Un intento anterior se guardó. Puede que lo que cambiaste después, no.',
  },
  notApplied: {
    invoice:
      'La factura n.º {{number}} ya se había emitido, por {{total}}, así que tus últimos cambios no se aplicaron. Para corregirla, anúlala y emite otra.',
    payment:
      'Este pago ya se había registrado como {{payment}}, así que tu corrección no se aplicó. Reviértelo y registra el correcto.',
    booking:
      'Tu solicitud ya había llegado con el n.º {{number}}, así que tus últimos cambios no se aplicaron. Comunícaselos a {{company}}.',
  },
};
