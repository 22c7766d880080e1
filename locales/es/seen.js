export default {
  gotIt: 'Entendido',
  yours: 'Este viaje ahora es tuyo',
  calledOff: '{{count}} viajes se cancelaron o se quitaron de tu lista',
  showCalledOff: 'Ver cuáles',
  seenAt: 'Vio el último cambio: {{time}}',
  unseen: 'No ha visto el último cambio',
  knows: 'Sabe de este viaje',
  toldAt: 'Le avisó {{name}}: {{time}}',
  untold: '{{name}} aún no lo sabe',
  lost: 'El viaje ya no es suyo',
  call: 'Avisar por teléfono a {{name}}',
  told: 'Avisado por teléfono',
  history: {
    told: 'Se avisó por teléfono a {{name}}',
    loss_seen: 'El conductor anterior vio que se le quitó el viaje',
  },
  stranded: {
    title_one: '{{count}} actualización de {{name}} no ha llegado a la oficina',
    title_other: '{{count}} actualizaciones de {{name}} no han llegado a la oficina',
    someone: 'una sesión anterior',
    connection: 'A la espera de conexión. Deja esta app abierta cuando la tengas.',
    signIn:
      'A la espera de que vuelva a iniciar sesión en este dispositivo. Si no puede, lee esto a la oficina:',
    discard: 'Descartar',
    discardTitle: '¿Descartar estas actualizaciones?',
    discardMessage: 'La oficina nunca las recibirá de este dispositivo.',
  },
};
